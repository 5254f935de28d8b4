import { act } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

/** Only the Android preset listens for this event. */
export const pressHardwareBack = () => act(async () => void DeviceEventEmitter.emit("hardwareBackPress"));
