import { pastedCampSpot, type ProblemCode, type Spot } from "@mashta/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { IconButton } from "../../components/controls/IconButton";
import { TextField } from "../../components/forms/TextField";
import { colors, spacing } from "../../theme";

/** Takes coordinates or a map link, for when the map is blank or the spot is hard to find. */
export function PastedLocation({ onFound }: { onFound: (spot: Spot) => void }) {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const [problem, setProblem] = useState<ProblemCode>();

  /** The pin follows the text. A paste is judged at once, and keystrokes only when submitted. */
  function type(typed: string) {
    const isPasted = typed !== "" && Math.abs(typed.length - text.length) !== 1;
    const { spot, problem: found } = pastedCampSpot(typed);
    setText(typed);
    setProblem(isPasted ? found : undefined);
    if (spot) onFound(spot);
  }

  function submit() {
    const { spot, problem: found } = pastedCampSpot(text);
    if (!spot) return setProblem(found);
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
