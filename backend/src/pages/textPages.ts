import { APP_LINK, mailLink } from "@mashta/domain";
import type { Page, PageContext } from "./page";

type Section = { title: string; body: string; link?: { href: string; label: string } };

const SECTIONS_TEMPLATE = `
<article>
  <h1>{{heading}}</h1>
  {{#sections}}
  <section>
    <h2>{{title}}</h2>
    <p class="quiet">{{body}}</p>
    {{#link}}<a class="button" href="{{href}}" dir="ltr">{{label}}</a>{{/link}}
  </section>
  {{/sections}}
</article>`;

const NOT_LISTED_TEMPLATE = `
<article class="empty">
  <span class="icon-tile">{{> pinIcon}}</span>
  <h1>{{title}}</h1>
  <p class="quiet">{{description}}</p>
  <a class="button" href="${APP_LINK}">{{openInApp}}</a>
</article>`;

export function termsPage({ t }: PageContext): Page {
  const { title, ...sections } = t("terms", { returnObjects: true });
  return sectionsPage(title, Object.values(sections));
}

/** The stores ask for a page where people can have their account deleted without the app. */
export function accountDeletionPage({ t, contactEmail }: PageContext): Page {
  const title = t("web.deletion.title");
  const appLabels = { profile: t("profile.title"), button: t("profile.delete") };
  return sectionsPage(title, [
    { title: t("web.deletion.inApp"), body: t("web.deletion.inAppSteps", appLabels) },
    {
      title: t("web.deletion.byMail"),
      body: t("web.deletion.byMailSteps"),
      link: { href: mailLink(contactEmail, title), label: contactEmail },
    },
    t("terms.deleting", { returnObjects: true }),
  ]);
}

/** The same for a draft, hidden, deleted or unknown camp, so that it reveals nothing about any. */
export function notListedPage({ t }: PageContext): Page {
  const texts = { title: t("camp.gone"), description: t("camp.goneHint") };
  const view = { ...texts, openInApp: t("web.openInApp") };
  return { status: 404, ...texts, template: NOT_LISTED_TEMPLATE, view };
}

function sectionsPage(heading: string, sections: Section[]): Page {
  return {
    status: 200,
    title: heading,
    description: sections[0]?.body ?? "",
    template: SECTIONS_TEMPLATE,
    view: { heading, sections },
  };
}
