export { SavedCampsScreen } from "./saved/SavedCampsScreen";
