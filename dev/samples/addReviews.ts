import { call } from "@mashta/mobile/src/api/call";
import type { SampleCamp } from "./camps";
import type { Client } from "./signUp";

const REMARKS_BY_STARS: Record<SampleCamp["stars"][number], { comment: string; reply?: string }[]> =
  {
    5: [
      {
        comment: "المكان نظيف ومرتب، وصاحبه متعاون ويرد بسرعة. نكررها إن شاء الله.",
        reply: "حياكم الله، والمكان مكانكم في أي وقت.",
      },
      { comment: "مثل الصور وأحسن. الجلسة وقت الغروب ما تتفوّت." },
      { comment: "Easy to find from the pin, spotless, and very quiet at night." },
      { comment: "خصوصية تامة، والصغار ما ودّهم يرجعون." },
      { comment: "وصلنا ولقينا النار مشبوبة والقهوة جاهزة. بيّض الله وجيهكم." },
      { comment: "" },
      { comment: "ثالث مرة نجيهم والمستوى ما تغيّر." },
    ],
    4: [
      {
        comment: "مخيم ممتاز وسعره معقول، بس الإضاءة عند المواقف ضعيفة.",
        reply: "شكرًا على الملاحظة، ركّبنا كشافات جديدة.",
      },
      { comment: "الفرش نظيف والمكان واسع. آخر الطريق ترابي فامشوا على مهل." },
      { comment: "Good value. Bring extra blankets in January." },
      { comment: "طلعة حلوة، والتغطية ضعيفة شوي." },
    ],
    3: [
      {
        comment: "الموقع حلو لكن دورات المياه تحتاج صيانة.",
        reply: "نعتذر منكم، وتمت الصيانة هذا الأسبوع.",
      },
      { comment: "مقبول على سعره. صوت المولّد مزعج آخر الليل." },
    ],
  };

type Reviewed = { campId: string; owner: Client; stars: SampleCamp["stars"] };

export async function addReviews({ campId, owner, stars }: Reviewed, reviewers: Client[]) {
  for (const [index, given] of stars.entries()) {
    const remarks = REMARKS_BY_STARS[given];
    const remark = remarks[index % remarks.length];
    const author = reviewers[index];
    if (!remark || !author) throw new Error("A sample camp has more reviews than reviewers.");

    const { comment, reply } = remark;
    const save = { campId, revision: 0, stars: given, comment };
    const { review } = await call(author, "saveReview", save);
    if (reply) await call(owner, "saveReply", { reviewId: review.id, revision: 0, reply });
  }
}
