import { isHiddenFromAccessibility, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import type { ReactTestInstance } from "react-test-renderer";

const MIN_TARGET_SIZE = 48;

const listHostElements = () => screen.UNSAFE_root.findAll((element) => typeof element.type === "string");

const getStyle = (element: ReactTestInstance) => StyleSheet.flatten(element.props.style) ?? {};

const getText = (node: ReactTestInstance | string): string =>
  typeof node === "string" ? node : node.children.map(getText).join(" ");

/** Every text, background and border color in the tree, screens behind the current one included. */
export const listRenderedColors = (): string[] => {
  const colors = listHostElements()
    .map(getStyle)
    .flatMap((style) => [style.color, style.backgroundColor, style.borderColor]);
  return [...new Set(colors)].filter(Boolean);
};

const listDefects = (control: ReactTestInstance): string[] => {
  const { props } = control;
  const style = getStyle(control);
  const isInput = String(control.type) === "TextInput";
  const name = props["aria-label"] ?? props.accessibilityLabel ?? getText(control).trim();
  const height = style.height ?? style.minHeight ?? 0;
  const width = style.width ?? style.minWidth ?? 0;
  return [
    !isInput && !(props.role ?? props.accessibilityRole) && `"${name}" has no role`,
    !/[\p{L}\p{N}]/u.test(name) && `A control with role "${props.role}" has no label`,
    (height < MIN_TARGET_SIZE || (!isInput && width < MIN_TARGET_SIZE)) &&
      `"${name}" is ${width} × ${height}`,
  ].filter((defect) => defect !== false);
};

/** Describes each reachable control that lacks a role, a label or a 48-point target. */
export const listControlDefects = (): string[] =>
  listHostElements()
    .filter((element) => element.props.onClick || String(element.type) === "TextInput")
    .filter((element) => !isHiddenFromAccessibility(element))
    .flatMap(listDefects);
