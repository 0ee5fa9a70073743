import type { InArabic } from "./inArabic";

export const en = {
  terms: {
    title: "Terms and privacy",
    use: {
      title: "Using Mashta",
      body: "Mashta is a directory. Owners write their own listings, and any rental is between you and the owner: we take no bookings or payments. We do not inspect camps, so check a camp before you send money, and confirm the price and the road before you travel.",
    },
    posting: {
      title: "What you post",
      body: "Post only what is true and yours to share. Fraud, abuse, advertising in reviews and other people's private details are not tolerated. You can report a camp, review or reply, and block a reviewer.",
    },
    moderation: {
      title: "Hiding and suspension",
      body: "Supervisors hide what breaks these terms. Once one of your camps is hidden, your next camps wait for approval, and so does a camp whose name, phone number or location you change. Supervisors can also suspend an account: its camps and reviews are hidden, and it can only browse or be deleted. The phone numbers on its camps, and any that a camp had when it was hidden, are held until the suspension is lifted, even after the account is deleted. A camp that takes up a held number waits for approval.",
    },
    stored: {
      title: "What we store",
      body: "Your e-mail, name and role, the people you block, daily counts of what you post, your camps, photos, reviews, replies and reports, and supervisors' decisions about them. When you delete a camp or review, we keep a small record of the deletion, the decisions about it and a review's reports, until you delete your account. All of this is kept with Google Firebase, which also receives technical reports when the app crashes. We show no advertising and sell no data.",
    },
    seen: {
      title: "Who sees it",
      body: "Everyone sees a published camp with its phone number, location and photos, in the app and on a web page that anyone can share. Everyone sees a review with its author's name. Other users never see your e-mail. Supervisors also see reports, hidden camps and reviews, your name and role, and when you joined. Location data is removed from photos.",
    },
    phone: {
      title: "On your phone",
      body: "The camp list, saved and recently opened camps, your chosen city, and camps, reviews and photos that you have not sent yet stay on your phone. Your location is used only if you allow it, for the map and the nearest camps, and is never sent to us. Maps and suggested addresses come from Google or Apple.",
    },
    deleting: {
      title: "Deleting your data",
      body: "You can delete your account at any time, from Profile in the app. Your camps, their photos, your reviews, your reports and your sign-in go with it. Your name stays in the lists of people who blocked you, and a supervisor's album photos and decisions stay. If the account is suspended or a supervisor has hidden one of its camps, the reason stays and those phone numbers are held, without your name.",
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
      body: "مشتى دليل للمخيمات. أصحاب المخيمات هم من يكتبون بياناتها، والاستئجار يتم بينك وبين صاحب المخيم، فنحن لا نستقبل حجوزات ولا مدفوعات. نحن لا نعاين المخيمات، فتحقق من المخيم قبل أن تحوّل أي مبلغ، وتأكد من السعر والطريق قبل أن تنطلق.",
    },
    posting: {
      title: "ما تنشره",
      body: "انشر ما هو صحيح وتملك حق نشره فقط. لا نتسامح مع الاحتيال، ولا الإساءة، ولا الإعلانات في التقييمات، ولا نشر بيانات الآخرين الخاصة. يمكنك الإبلاغ عن مخيم أو تقييم أو رد، وحظر صاحب التقييم.",
    },
    moderation: {
      title: "الإخفاء والإيقاف",
      body: "يخفي المشرفون ما يخالف هذه الشروط، وإذا أُخفي أحد مخيماتك انتظرت مخيماتك التالية موافقتهم، وكذلك أي مخيم تغيّر اسمه أو رقم جواله أو موقعه. وللمشرفين إيقاف الحساب، فتُخفى مخيماته وتقييماته، ولا يبقى لصاحبه إلا التصفح أو حذف الحساب. تبقى أرقام جوال مخيماته، ومنها رقم المخيم وقت إخفائه، محجوزة إلى أن يُرفع الإيقاف، حتى بعد حذف الحساب، وأي مخيم يستخدم رقمًا بعد حجزه ينتظر الموافقة.",
    },
    stored: {
      title: "ما نحفظه",
      body: "بريدك واسمك ونوع حسابك، ومن حظرتهم، وعدد ما تنشره يوميًا، ومخيماتك وصورك وتقييماتك وردودك وبلاغاتك، وقرارات المشرفين بشأنها. وإذا حذفت مخيمًا أو تقييمًا احتفظنا بسجل صغير للحذف، وبالقرارات بشأنه، وببلاغات التقييم، إلى أن تحذف حسابك. يُحفظ هذا كله لدى Google Firebase، وتصلها أيضًا تقارير تقنية عند تعطل التطبيق. لا نعرض إعلانات ولا نبيع بياناتك.",
    },
    seen: {
      title: "من يطّلع عليه",
      body: "يرى الجميع المخيم المنشور برقم جواله وموقعه وصوره، في التطبيق وفي صفحة ويب يمكن لأي أحد مشاركتها، ويرون التقييم باسم كاتبه. لا يرى المستخدمون الآخرون بريدك. ويرى المشرفون أيضًا البلاغات، والمخيمات والتقييمات المخفية، واسمك ونوع حسابك وتاريخ تسجيلك. نزيل بيانات الموقع من الصور.",
    },
    phone: {
      title: "في جوالك",
      body: "تبقى في جوالك قائمة المخيمات، والمفضلة، وآخر ما فتحته، والمدينة التي اخترتها، وما لم ترسله بعد من مخيمات وتقييمات وصور. لا يُستخدم موقعك إلا بإذنك، للخريطة ولأقرب المخيمات، ولا يُرسل إلينا. الخرائط والعناوين المقترحة مصدرها Google أو Apple.",
    },
    deleting: {
      title: "حذف بياناتك",
      body: "يمكنك حذف حسابك في أي وقت من صفحة «حسابي» في التطبيق، فتُحذف معه مخيماتك وصورها وتقييماتك وبلاغاتك وبيانات دخولك. يبقى اسمك في قوائم من حظروك، وتبقى صور الألبوم والقرارات التي أضافها المشرف. وإذا كان الحساب موقوفًا أو أخفى مشرف أحد مخيماته، بقي السبب وحُجزت أرقام الجوال المعنية، دون اسمك.",
    },
    credits: {
      title: "المصادر",
      body: "إحداثيات المدن من \u2066GeoNames (geonames.org, CC BY 4.0)\u2069 ومن \u2066Who's On First (whosonfirst.org/docs/licenses)\u2069. الخط المستخدم \u2066IBM Plex Sans Arabic (SIL Open Font License)\u2069.",
    },
  },
};
