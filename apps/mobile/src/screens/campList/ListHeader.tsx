import { cityName } from "@mashta/domain";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Chip } from "../../components/controls/Chip";
import { IconButton } from "../../components/controls/IconButton";
import { Column, Fill, Row, Wrap } from "../../components/layout/containers";
import { Logo } from "../../components/controls/Logo";
import { TopBar } from "../../components/layout/Screen";
import { Heading } from "../../components/controls/Text";
import { useRoom } from "../../components/layout/useRoom";
import { useFinder } from "../../context/FinderContext";
import { useSheet } from "../../context/SheetContext";
import { useLanguage } from "../../hooks/useLanguage";
import { spacing } from "../../theme";
import { CityFilterSheet } from "./CityFilterSheet";
import { FilterSheet } from "./FilterSheet";
import { MapChip } from "./MapChip";
import { SearchBar } from "./SearchBar";
import { SortSheet } from "./SortSheet";

export function ListHeader() {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const navigation = useNavigation();
  const sheet = useSheet();
  const { filters, sort } = useFinder();
  const { isNarrow, isCramped } = useRoom();
  const chevron = isCramped ? undefined : "chevron-down";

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
        <SearchBar onOpenFilters={() => sheet.open(<FilterSheet />)} />
        <Wrap>
          <Chip
            look={filters.city ? "tinted" : "plain"}
            icon="location"
            numberOfLines={1}
            endIcon={chevron}
            label={filters.city ? cityName(filters.city, language) : t("filters.allCities")}
            onPress={() => sheet.open(<CityFilterSheet onChosen={sheet.close} />)}
          />
          <Chip
            icon="swap-vertical-outline"
            endIcon={chevron}
            label={t(`sort.${sort}`)}
            spokenLabel={`${t("sort.title")}: ${t(`sort.${sort}`)}`}
            onPress={() => sheet.open(<SortSheet />)}
          />
          {!isNarrow && <MapChip />}
        </Wrap>
      </Column>
    </TopBar>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  name: { marginStart: 6 },
});
