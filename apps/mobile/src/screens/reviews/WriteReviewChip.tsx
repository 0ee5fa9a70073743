import type { KnownCamp } from "@mashta/domain";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Chip } from "../../components/controls/Chip";
import { useUid } from "../../hooks/useSession";

export function WriteReviewChip({ camp }: { camp: KnownCamp }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const uid = useUid();
  if (camp.status !== "published" || uid === camp.ownerId) return null;

  return uid ? (
    <Chip
      look="tinted"
      icon="create-outline"
      label={t("reviews.write")}
      onPress={() => navigation.navigate("Review", { campId: camp.id, campName: camp.name })}
    />
  ) : (
    <Chip
      look="tinted"
      icon="person-outline"
      label={t("reviews.signInFirst")}
      onPress={() => navigation.navigate("SignIn", { returnsBack: true })}
    />
  );
}
