import { Image } from "expo-image";
import type { ReactElement } from "react";

export const Logo = ({ size }: { size: number }): ReactElement => (
  <Image
    source={require("@/assets/splash-icon.png")}
    alt=""
    accessible={false}
    style={{ width: size, height: size }}
  />
);
