import type { Card } from "@mashta/domain";
import { useTranslation } from "react-i18next";
import { useHeart } from "../../hooks/useSavedCamps";
import { IconButton } from "../controls/IconButton";

export function HeartButton({ card, disc }: { card: Pick<Card, "id" | "name">; disc: number }) {
  const { t } = useTranslation();
  const { isSaved, toggle } = useHeart(card);
  return (
    <IconButton
      icon={isSaved ? "heart" : "heart-outline"}
      color={isSaved ? "heart" : "text"}
      label={t(isSaved ? "saved.unsave" : "saved.save", { name: card.name })}
      disc={disc}
      onPress={toggle}
    />
  );
}
