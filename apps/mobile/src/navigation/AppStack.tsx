import { APP_LINK } from "@mashta/domain";
import { NavigationContainer, type LinkingOptions } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { useStores } from "../context/appContexts";
import { SheetProvider } from "../components/sheets/SheetProvider";
import { useLanguage } from "../hooks/useLanguage";
import { AlbumAdminScreen } from "../screens/album/AlbumAdminScreen";
import { AlbumScreen } from "../screens/album/AlbumScreen";
import { FinishAccountScreen } from "../screens/auth/FinishAccountScreen";
import { ForgotPasswordScreen } from "../screens/auth/ForgotPasswordScreen";
import { RegisterScreen } from "../screens/auth/RegisterScreen";
import { SignInScreen } from "../screens/auth/SignInScreen";
import { BlockedScreen } from "../screens/BlockedScreen";
import { CampDetailScreen } from "../screens/campDetail/CampDetailScreen";
import { CampEditorScreen } from "../screens/campEditor/CampEditorScreen";
import { CampListScreen } from "../screens/campList/CampListScreen";
import { CampMapScreen } from "../screens/campMap/CampMapScreen";
import { CrashScreen } from "../screens/CrashScreen";
import { CropScreen } from "../screens/crop/CropScreen";
import { MapPickerScreen } from "../screens/mapPicker/MapPickerScreen";
import { ModerationScreen } from "../screens/moderation/ModerationScreen";
import { MyCampsScreen } from "../screens/myCamps/MyCampsScreen";
import { ProfileScreen } from "../screens/profile/ProfileScreen";
import { AllReviewsScreen } from "../screens/reviews/AllReviewsScreen";
import { ReviewScreen } from "../screens/reviews/ReviewScreen";
import { SavedCampsScreen } from "../screens/saved/SavedCampsScreen";
import { TermsScreen } from "../screens/TermsScreen";
import { WelcomeScreen } from "../screens/WelcomeScreen";
import { AccountGate, GATED_SCREENS } from "./AccountGate";
import type { Routes } from "./routes";

const Stack = createNativeStackNavigator<Routes>();

const LINKING: LinkingOptions<Routes> = {
  prefixes: [APP_LINK],
  config: { initialRouteName: "CampList", screens: { CampDetail: "camp/:campId" } },
};

/** For screens that may refuse to be left, which iOS's swipe back would not wait for. */
const NO_SWIPE_BACK = { gestureEnabled: false };
/** From iOS 26 a swipe anywhere goes back, which would take drags from a map or the carousel. */
const EDGE_SWIPE_BACK = { fullScreenGestureEnabled: false };

function aroundEachScreen({
  route,
  children,
}: {
  route: { name: string };
  children: ReactElement;
}) {
  return (
    <ErrorBoundary FallbackComponent={CrashScreen}>
      {GATED_SCREENS.includes(route.name) && <AccountGate />}
      <SheetProvider>{children}</SheetProvider>
    </ErrorBoundary>
  );
}

export function AppStack({ onReady }: { onReady: () => void }) {
  const { direction } = useLanguage();
  const { preferences, session } = useStores();
  const hasChosen = preferences.getState().isPastWelcome || session.getState().uid !== null;

  return (
    <NavigationContainer direction={direction} linking={LINKING} onReady={onReady}>
      <Stack.Navigator
        initialRouteName={hasChosen ? "CampList" : "Welcome"}
        screenOptions={{ headerShown: false }}
        screenLayout={aroundEachScreen}
      >
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="Register" component={RegisterScreen} />
        <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
        <Stack.Screen name="FinishAccount" component={FinishAccountScreen} />
        <Stack.Screen name="CampList" component={CampListScreen} />
        <Stack.Screen name="CampMap" component={CampMapScreen} options={EDGE_SWIPE_BACK} />
        <Stack.Screen name="SavedCamps" component={SavedCampsScreen} />
        <Stack.Screen
          name="CampDetail"
          component={CampDetailScreen}
          getId={({ params }) => params.campId}
          options={EDGE_SWIPE_BACK}
        />
        <Stack.Screen name="Review" component={ReviewScreen} options={NO_SWIPE_BACK} />
        <Stack.Screen name="AllReviews" component={AllReviewsScreen} />
        <Stack.Screen name="MyCamps" component={MyCampsScreen} />
        <Stack.Screen name="CampEditor" component={CampEditorScreen} options={NO_SWIPE_BACK} />
        <Stack.Screen name="MapPicker" component={MapPickerScreen} options={NO_SWIPE_BACK} />
        <Stack.Screen name="Crop" component={CropScreen} options={NO_SWIPE_BACK} />
        <Stack.Screen name="Album" component={AlbumScreen} />
        <Stack.Screen name="AlbumAdmin" component={AlbumAdminScreen} />
        <Stack.Screen name="Moderation" component={ModerationScreen} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
        <Stack.Screen name="Blocked" component={BlockedScreen} />
        <Stack.Screen name="Terms" component={TermsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
