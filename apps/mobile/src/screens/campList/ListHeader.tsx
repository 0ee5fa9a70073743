import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { IconButton } from "../../components/controls/IconButton";
import { Column, Fill, Row, Wrap } from "../../components/layout/containers";
import { Logo } from "../../components/controls/Logo";
import { TopBar } from "../../components/layout/Screen";
import { Heading } from "../../components/controls/Text";
import { spacing } from "../../theme";
import { CityChip } from "./CityChip";
import { DayChip } from "./DayChip";
import { SearchBar } from "./SearchBar";

export function ListHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <TopBar>
      <Column style={styles.header}>
        <Row gap={0}>
          <Logo size={34} />
          <Fill style={styles.name}>
            <Heading variant="title">{t("common.appName")}</Heading>
          </Fill>
          <IconButton
            icon="heart-outline"
            label={t("saved.title")}
            onPress={() => navigation.navigate("SavedCamps")}
          />
          <IconButton
            icon="images-outline"
            label={t("album.title")}
            onPress={() => navigation.navigate("Album")}
          />
          <IconButton
            icon="person-circle-outline"
            label={t("profile.title")}
            onPress={() => navigation.navigate("Profile")}
          />
        </Row>
        <SearchBar />
        <Wrap>
          <CityChip />
          <DayChip />
        </Wrap>
      </Column>
    </TopBar>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  name: { marginStart: 6 },
});
