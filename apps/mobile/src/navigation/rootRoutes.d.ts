import type { Routes } from "./routes";

// This is how `useNavigation` learns the app's routes.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merged with the library's
    interface RootParamList extends Routes {}
  }
}
