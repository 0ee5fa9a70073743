import { parseMapLink, whyNotAMapLink, type ProblemCode, type Spot } from "@mashta/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { IconButton } from "../../components/IconButton";
import { TextField } from "../../components/TextField";
import { colors, spacing } from "../../theme";

/** Takes coordinates or a map link, for when the map is blank or the spot is hard to find. */
export function PastedLocation({ onFound }: { onFound: (spot: Spot) => void }) {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const [problem, setProblem] = useState<ProblemCode>();

  /** The pin follows the text. Half-typed numbers are no error yet, but a short link is. */
  function type(typed: string) {
    const spot = parseMapLink(typed);
    setText(typed);
    setProblem(!spot && whyNotAMapLink(typed) === "mapLinkShort" ? "mapLinkShort" : undefined);
    if (spot) onFound(spot);
  }

  function submit() {
    const spot = parseMapLink(text);
    if (!spot) return setProblem(whyNotAMapLink(text));
    onFound(spot);
    Keyboard.dismiss();
  }

  return (
    <View style={styles.band}>
      <TextField
        label={t("picker.paste")}
        icon="link-outline"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        value={text}
        problem={problem}
        onChangeText={type}
        onSubmitEditing={submit}
        trailing={
          <IconButton icon="search" color="primary" label={t("picker.go")} onPress={submit} />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.gap,
    backgroundColor: colors.card,
  },
});
