import { missingToPublish, needsConfirming, type Camp } from "@mashta/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ActionChip } from "../../components/controls/ActionChip";
import { CampTitle } from "../../components/camps/CampTitle";
import { Wrap } from "../../components/layout/containers";
import { Price } from "../../components/camps/Price";
import { Rating } from "../../components/reviews/Rating";
import { STATUS_TONES, Tag } from "../../components/controls/Tag";
import { Caption } from "../../components/controls/Text";
import { WideCard } from "../../components/camps/WideCard";
import { useCampActions } from "../../hooks/useOwnCamps";
import { useQueuedPhotos } from "../../hooks/useUploads";
import { formatHiddenReason, formatMissing } from "@mashta/texts";

export function OwnedCampCard({ camp, onPress }: { camp: Camp; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <WideCard
      coverKey={camp.photoKeys[0]}
      isPrivate={camp.status !== "published"}
      onPress={onPress}
      footer={<NextStep camp={camp} />}
    >
      <CampTitle
        camp={camp}
        tag={<Tag tone={STATUS_TONES[camp.status]} label={t(`status.${camp.status}`)} />}
      />
      <Standing camp={camp} />
      <Uploads campId={camp.id} />
    </WideCard>
  );
}

function Standing({ camp }: { camp: Camp }) {
  const { t } = useTranslation();
  if (camp.deleting) return <Caption color="error">{t("myCamps.deleting")}</Caption>;
  if (camp.status === "hidden") {
    return (
      <Caption color="error" numberOfLines={3}>
        {formatHiddenReason(t, camp)}
      </Caption>
    );
  }
  if (camp.status === "draft" || camp.priceSar === null) {
    const missing = formatMissing(t, missingToPublish(camp));
    return <Caption color="warning">{t("myCamps.missing", { missing })}</Caption>;
  }
  return (
    <Wrap style={styles.spread}>
      <Price riyals={camp.priceSar} unit={camp.priceUnit} />
      <Rating totals={camp} />
    </Wrap>
  );
}

function Uploads({ campId }: { campId: string }) {
  const { t } = useTranslation();
  const queued = useQueuedPhotos(campId);
  if (queued.some((photo) => photo.state === "failed"))
    return <Caption color="error">{t("myCamps.photosFailed")}</Caption>;
  return queued.length > 0 ? <Caption color="warning">{t("myCamps.photosWaiting")}</Caption> : null;
}

function NextStep({ camp }: { camp: Camp }) {
  const { t } = useTranslation();
  const actions = useCampActions();
  const [now] = useState(Date.now);

  if (camp.deleting) {
    return (
      <ActionChip
        icon="trash-outline"
        label={t("myCamps.finishDeleting")}
        action={() => actions.delete(camp.id)}
        doneMessage={t("editor.deleted")}
      />
    );
  }
  if (!needsConfirming(camp, now)) return null;
  return (
    <ActionChip
      icon="checkmark-done"
      label={t("myCamps.confirm")}
      action={() => actions.confirm(camp.id)}
      doneMessage={t("myCamps.confirmed")}
    />
  );
}

const styles = StyleSheet.create({
  spread: { justifyContent: "space-between" },
});
