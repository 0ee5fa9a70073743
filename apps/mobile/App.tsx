import { QueryClientProvider } from "@tanstack/react-query";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { DirectedRoot } from "./src/components/layout/DirectedRoot";
import {
  PhoneCacheContext,
  ServicesContext,
  StoresContext,
  UploaderContext,
} from "./src/context/appContexts";
import { FinderProvider } from "./src/context/FinderContext";
import { ToastProvider } from "./src/components/feedback/ToastProvider";
import { useFollowConnection } from "./src/hooks/useConnection";
import { useKeepDirectoryFresh } from "./src/hooks/useDirectory";
import { useAdoptGuestHearts } from "./src/hooks/useSavedCamps";
import { useFollowSignIn } from "./src/hooks/useSession";
import { useShowBackgroundProblems } from "./src/hooks/useShowBackgroundProblems";
import { useStartUp } from "./src/hooks/useStartUp";
import { useDropSavedForms } from "./src/hooks/useUnsavedForms";
import { useRunUploads } from "./src/hooks/useUploads";
import { AppStack } from "./src/navigation/AppStack";
import type { Services } from "./src/services/services";

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  const started = useStartUp(services);
  useFollowConnection();
  // The splash screen stays until the first screen can be rendered from the phone's storage.
  if (!started) return null;

  const { stores, cache, uploader } = started;
  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <PhoneCacheContext value={cache}>
          <UploaderContext value={uploader}>
            <QueryClientProvider client={cache.queryClient}>
              <Screens />
            </QueryClientProvider>
          </UploaderContext>
        </PhoneCacheContext>
      </StoresContext>
    </ServicesContext>
  );
}

function Screens() {
  return (
    <SafeAreaProvider>
      <DirectedRoot>
        <ToastProvider>
          <StatusBar style="dark" />
          <BackgroundWork />
          <FinderProvider>
            <AppStack onReady={SplashScreen.hide} />
          </FinderProvider>
        </ToastProvider>
      </DirectedRoot>
    </SafeAreaProvider>
  );
}

/** Work that runs on every screen. It has no children, so its updates re-render nothing else. */
function BackgroundWork() {
  useShowBackgroundProblems();
  useFollowSignIn();
  useAdoptGuestHearts();
  useRunUploads();
  useDropSavedForms();
  useKeepDirectoryFresh();
  return null;
}
