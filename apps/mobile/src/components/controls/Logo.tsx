import { Image } from "expo-image";
import logo from "../../../assets/logo.png";

export function Logo({ size }: { size: number }) {
  return <Image source={logo} style={{ width: size, height: size }} />;
}
