import type { NewAccount, Spot } from "@mashta/domain";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { PickedPhoto } from "../device/pickPhotos";

export type PhotoDestination = {
  /** Null for the general album. */
  campId: string | null;
  /** True for a camp that has not been saved yet. */
  awaitsCamp: boolean;
};

/** What the map picker hands back to the editor. */
export type PickedLocation = { spot: Spot; address: string | null };

/** With `returnsBack`, success leads back to the screen that asked instead of to the camp list. */
type AfterSignIn = { returnsBack: boolean };

export type Routes = {
  Welcome: undefined;
  SignIn: AfterSignIn & { email?: string };
  Register: AfterSignIn & { email?: string; role?: NewAccount["role"] };
  ForgotPassword: { email: string };
  FinishAccount: AfterSignIn | undefined;
  CampList: undefined;
  CampMap: undefined;
  SavedCamps: undefined;
  CampDetail: { campId: string };
  Review: { campId: string; campName: string };
  AllReviews: { campId: string };
  MyCamps: undefined;
  CampEditor: { campId?: string; copyOf?: string; picked?: PickedLocation };
  MapPicker: { pin: Spot | null };
  Crop: PhotoDestination & { picked: PickedPhoto[] };
  Album: undefined;
  AlbumAdmin: undefined;
  Moderation: undefined;
  Profile: undefined;
  Blocked: undefined;
  Terms: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

/** For `navigation.reset`: one screen, with nothing to go back to. */
export function only(name: "Welcome" | "CampList" | "FinishAccount") {
  return { index: 0, routes: [{ name }] };
}
