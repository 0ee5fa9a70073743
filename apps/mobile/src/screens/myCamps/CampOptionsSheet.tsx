import type { Camp } from "@mashta/domain";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { shownStatus } from "../../components/camps/CampStatusTag";
import { Menu, MenuRow } from "../../components/controls/Menu";
import { FailureNotice } from "../../components/feedback/FailureNotice";
import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { SheetBody } from "../../components/sheets/SheetBody";
import { useSheet } from "../../context/SheetContext";
import { useCampActions, useOwnCamps } from "../../hooks/useOwnCamps";
import { useShareCamp } from "../../hooks/useShare";
import { useSheetAction } from "../../hooks/useSheetAction";
import { useOpenReviews } from "./useOpenReviews";

/** A sheet keeps the props that it was opened with, but a write must name the latest revision. */
function useLatest(camp: Camp): Camp {
  return useOwnCamps({ enabled: false }).data?.find(({ id }) => id === camp.id) ?? camp;
}

export function CampOptionsSheet(props: { camp: Camp }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheet = useSheet();
  const camp = useLatest(props.camp);
  const actions = useCampActions();
  const shareCamp = useShareCamp();
  const openReviews = useOpenReviews(camp.id);
  const resuming = useSheetAction({
    action: () => actions.setPaused(camp, false),
    doneMessage: t("myCamps.resumed"),
  });
  const status = shownStatus(camp);

  return (
    <SheetBody
      title={camp.name}
      footer={resuming.error && <FailureNotice error={resuming.error} onRetry={resuming.retry} />}
    >
      <Menu>
        <MenuRow
          icon="eye-outline"
          label={t("myCamps.view")}
          onPress={() => navigation.navigate("CampDetail", { campId: camp.id })}
        />
        <MenuRow icon="star-outline" label={t("myCamps.reviews")} onPress={openReviews} />
        {status === "published" && (
          <MenuRow
            icon="share-social-outline"
            label={t("camp.share")}
            // iOS drops a share sheet that opens while a modal is closing.
            onPress={() => void shareCamp(camp).then(sheet.close)}
          />
        )}
        <MenuRow
          icon="copy-outline"
          label={t("myCamps.copy")}
          onPress={() => navigation.navigate("CampEditor", { copyOf: camp.id })}
        />
        {status === "published" && (
          <MenuRow
            icon="pause-circle-outline"
            label={t("myCamps.pause")}
            onPress={() => sheet.open(<PauseSheet camp={camp} />)}
          />
        )}
        {status === "paused" && (
          <MenuRow
            icon="play-circle-outline"
            label={t("myCamps.resume")}
            isBusy={resuming.isPending}
            onPress={() => resuming.run()}
          />
        )}
      </Menu>
    </SheetBody>
  );
}

function PauseSheet(props: { camp: Camp }) {
  const { t } = useTranslation();
  const camp = useLatest(props.camp);
  const actions = useCampActions();
  return (
    <ConfirmSheet
      title={t("myCamps.pauseQuestion")}
      hint={t("myCamps.pauseHint")}
      confirmLabel={t("myCamps.pause")}
      action={() => actions.setPaused(camp, true)}
      doneMessage={t("myCamps.paused")}
    />
  );
}
