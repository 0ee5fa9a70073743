import { REQUIREMENTS, type Requirement } from "@mashta/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "../../components/controls/Icon";
import { Column, Wrap } from "../../components/layout/containers";
import { Caption } from "../../components/controls/Text";
import { formatMissing } from "@mashta/texts";
import { colors, corners, spacing } from "../../theme";
import type { Publishing } from "./usePublishing";

const ICONS: Record<Requirement, IconName> = {
  name: "create-outline",
  price: "pricetag-outline",
  phone: "call-outline",
  city: "business-outline",
  location: "location-outline",
};

export function PublishChecklist({ missing, mayWait }: Publishing) {
  const { t } = useTranslation();

  function summary() {
    if (missing.length === REQUIREMENTS.length) return t("editor.start");
    if (missing.length > 0) return t("editor.toPublish", { missing: formatMissing(t, missing) });
    return t(mayWait ? "editor.mayWait" : "editor.complete");
  }

  return (
    <Column gap={spacing.xs} style={styles.band}>
      {/* The sentence below says the same to a screen reader. */}
      <Wrap aria-hidden style={styles.steps}>
        {REQUIREMENTS.map((requirement) => {
          const isMet = !missing.includes(requirement);
          return (
            <View key={requirement} style={styles.step}>
              <View style={[styles.disc, isMet && styles.met]}>
                <Icon
                  name={isMet ? "checkmark" : ICONS[requirement]}
                  size={17}
                  color={isMet ? "inverse" : "secondary"}
                />
              </View>
              <Caption>{t(`requirements.${requirement}`)}</Caption>
            </View>
          );
        })}
      </Wrap>
      <Caption isCentred color={missing.length > 0 ? "secondary" : "primary"}>
        {summary()}
      </Caption>
    </Column>
  );
}

const styles = StyleSheet.create({
  // Reaches past the form's padding, to join the title bar.
  band: {
    marginTop: -spacing.gutter,
    marginHorizontal: -spacing.gutter,
    marginBottom: spacing.xs,
    padding: spacing.gap,
    backgroundColor: colors.card,
  },
  steps: { justifyContent: "space-around" },
  step: { alignItems: "center" },
  disc: {
    width: 32,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corners.round,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  met: { borderColor: colors.primary, backgroundColor: colors.primary },
});
