import { render, screen } from "@testing-library/react-native";
import { Input } from "./input";

it("gives a number pad a Done key", () => {
  render(<Input label="Price" inputMode="decimal" />);

  expect(screen.getByLabelText("Price")).toHaveProp("enterKeyHint", "done");
});

it("keeps the return key of a multiline input for line breaks", () => {
  render(<Input label="Note" multiline />);

  expect(screen.getByLabelText("Note").props.enterKeyHint).toBeUndefined();
});

it("keeps the keyboard open on Next", () => {
  render(<Input label="Name" enterKeyHint="next" />);

  expect(screen.getByLabelText("Name")).toHaveProp("submitBehavior", "submit");
});
