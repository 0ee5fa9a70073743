import type { Post } from "@mashta/domain";
import { useTranslation } from "react-i18next";
import { formatHiddenReason } from "../i18n/format";
import { Notice } from "./Notice";

/** Says why a camp or review is hidden, if it is. */
export function HiddenNotice({ post }: { post: Post }) {
  const { t } = useTranslation();
  if (post.status !== "hidden") return null;
  return <Notice tone="error" message={formatHiddenReason(t, post)} />;
}
