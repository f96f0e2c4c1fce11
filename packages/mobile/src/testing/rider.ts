import { fireEvent, isHiddenFromAccessibility, screen } from "@testing-library/react-native";

import { settle } from "./time";

export async function press(element) {
  await fireEvent.press(element);
  await settle();
}

export const tap = (name, role = "button") => press(screen.getByRole(role, { name }));

export async function fillIn(label: string, text: string) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

export const stopRows = () => screen.queryAllByTestId("stop-row");

/** What a screen reader says for each row. */
export const spokenRows = () =>
  stopRows().map(({ props }) => props["aria-label"] ?? props.accessibilityLabel);

export const listedStops = () => spokenRows().map((sentence) => sentence.split(",")[0]);

function textOf(node): string {
  return typeof node === "string" ? node : node.children.map(textOf).join("");
}

/** The whole texts in an element, in order, without the invisible marks that set their direction. */
export function textsIn(element): string[] {
  if (element.type === "Text") return [textOf(element).replace(/[\u200E\u200F\u2066-\u2069]/g, "")];
  return element.children.filter((child) => !isHiddenFromAccessibility(child)).flatMap(textsIn);
}
