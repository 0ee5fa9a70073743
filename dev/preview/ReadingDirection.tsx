import i18next from "i18next";
import { useEffect, useSyncExternalStore, type PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

function watchLanguage(onChange: () => void) {
  i18next.on("languageChanged", onChange);
  return () => i18next.off("languageChanged", onChange);
}

/** A phone resolves start and end from the `direction` style. react-native-web wants `dir`. */
export function ReadingDirection({ children }: PropsWithChildren) {
  const dir = useSyncExternalStore(watchLanguage, () => i18next.dir());

  // Modals render outside the view below.
  useEffect(() => {
    document.dir = dir;
  }, [dir]);

  return (
    <View {...{ dir }} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
