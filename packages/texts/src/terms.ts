import type { InArabic } from "./inArabic";

export const en = {
  terms: {
    title: "Terms and privacy",
    use: {
      title: "Using Mashta",
      body: "Mashta is a directory. Owners write their own listings, and any rental is between you and the owner: we take no bookings or payments. Confirm the price and the road before you travel.",
    },
    posting: {
      title: "What you post",
      body: "Post only what is true and yours to share. Abuse, advertising in reviews and other people's private details are not tolerated. You can report a camp or review and block a reviewer. Supervisors hide what breaks these terms.",
    },
    stored: {
      title: "What we store",
      body: "Your e-mail, name and role, the people you block, daily counts of what you post, your camps, photos, reviews and reports, and supervisors' decisions about them. They are kept with Google Firebase, which also receives technical reports when the app crashes. We show no advertising and sell no data.",
    },
    seen: {
      title: "Who sees it",
      body: "Everyone sees a published camp with its phone number, location and photos, and a review with its author's name. Other users never see your e-mail. Only supervisors see reports. Location data is removed from photos.",
    },
    phone: {
      title: "On your phone",
      body: "Saved camps, recently opened camps, unsaved forms and photos waiting to upload stay on your phone. Your location is used only if you allow it, for the map and the nearest camps, and is never sent to us. Maps and suggested addresses come from Google or Apple.",
    },
    deleting: {
      title: "Deleting your data",
      body: "Delete your account from your profile at any time. Your camps, their photos, your reviews, your reports and your sign-in go with it. Your name stays in the lists of people who blocked you, and a supervisor's album photos and decisions stay.",
    },
    credits: {
      title: "Credits",
      body: "City coordinates come from GeoNames (geonames.org, CC BY 4.0) and Who's On First (whosonfirst.org/docs/licenses). The typeface is IBM Plex Sans Arabic (SIL Open Font License).",
    },
  },
};

export const ar: InArabic<typeof en> = {
  terms: {
    title: "الشروط والخصوصية",
    use: {
      title: "استخدام مشتى",
      body: "مشتى دليل للمخيمات. أصحاب المخيمات هم من يكتبون بياناتها، والاستئجار يتم بينك وبين صاحب المخيم، فنحن لا نستقبل حجوزات ولا مدفوعات. تأكد من السعر والطريق قبل أن تنطلق.",
    },
    posting: {
      title: "ما تنشره",
      body: "انشر ما هو صحيح وتملك حق نشره فقط. لا نتسامح مع الإساءة، ولا الإعلانات في التقييمات، ولا نشر بيانات الآخرين الخاصة. يمكنك الإبلاغ عن مخيم أو تقييم وحظر صاحب التقييم، ويخفي المشرفون ما يخالف هذه الشروط.",
    },
    stored: {
      title: "ما نحفظه",
      body: "بريدك واسمك ونوع حسابك، ومن حظرتهم، وعدد ما تنشره يوميًا، ومخيماتك وصورك وتقييماتك وبلاغاتك، وقرارات المشرفين بشأنها. تُحفظ لدى Google Firebase، وتصلها أيضًا تقارير تقنية عند تعطل التطبيق. لا نعرض إعلانات ولا نبيع بياناتك.",
    },
    seen: {
      title: "من يطّلع عليه",
      body: "يرى الجميع المخيم المنشور برقم جواله وموقعه وصوره، والتقييم باسم كاتبه. لا يرى المستخدمون الآخرون بريدك، ولا يرى البلاغات إلا المشرفون. نزيل بيانات الموقع من الصور.",
    },
    phone: {
      title: "في جوالك",
      body: "تبقى في جوالك المخيمات المحفوظة، وآخر ما فتحته منها، والتعديلات غير المحفوظة، والصور التي تنتظر الرفع. لا يُستخدم موقعك إلا بإذنك، للخريطة ولأقرب المخيمات، ولا يُرسل إلينا. الخرائط والعناوين المقترحة مصدرها Google أو Apple.",
    },
    deleting: {
      title: "حذف بياناتك",
      body: "يمكنك حذف حسابك في أي وقت من صفحة حسابي، فتُحذف معه مخيماتك وصورها وتقييماتك وبلاغاتك وبيانات دخولك. يبقى اسمك في قوائم من حظروك، وتبقى صور الألبوم والقرارات التي أضافها المشرف.",
    },
    credits: {
      title: "المصادر",
      body: "إحداثيات المدن من \u2066GeoNames (geonames.org, CC BY 4.0)\u2069 ومن \u2066Who's On First (whosonfirst.org/docs/licenses)\u2069. الخط المستخدم \u2066IBM Plex Sans Arabic (SIL Open Font License)\u2069.",
    },
  },
};
