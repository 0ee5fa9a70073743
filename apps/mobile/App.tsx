import { useIsRestoring } from "@tanstack/react-query";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { DirectedRoot } from "./src/components/layout/DirectedRoot";
import { PhoneCacheContext, ServicesContext, UploaderContext } from "./src/context/appContexts";
import { FinderProvider } from "./src/context/FinderContext";
import { ToastProvider } from "./src/components/feedback/ToastProvider";
import { useFollowConnection } from "./src/hooks/useConnection";
import { useKeepSavedCamps } from "./src/hooks/useKeepSavedCamps";
import { useFollowSignIn } from "./src/hooks/useSession";
import { useStartUp } from "./src/hooks/useStartUp";
import { useRunUploads } from "./src/hooks/useUploads";
import { AppStack } from "./src/navigation/AppStack";
import type { Services } from "./src/services/services";

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  const started = useStartUp(services);
  useFollowConnection();
  if (!started) return null;

  const { cache, persistence, uploader } = started;
  return (
    <ServicesContext value={services}>
      <PhoneCacheContext value={cache}>
        <UploaderContext value={uploader}>
          <PersistQueryClientProvider client={cache.queryClient} persistOptions={persistence}>
            <RestoredApp />
          </PersistQueryClientProvider>
        </UploaderContext>
      </PhoneCacheContext>
    </ServicesContext>
  );
}

function RestoredApp() {
  // The splash screen stays until the first screen can be drawn from what the phone has kept.
  if (useIsRestoring()) return null;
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

/** What goes on whichever screen is open. It draws nothing, so its updates redraw nothing. */
function BackgroundWork() {
  useFollowSignIn();
  useRunUploads();
  useKeepSavedCamps();
  return null;
}
