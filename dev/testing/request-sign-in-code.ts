import { screen } from "@testing-library/react-native";
import { agent } from "supertest";
import { readBody } from "./fixtures";
import { getLatestSignInCode } from "./get-latest-sign-in-code";
import { enterText, pressButton, server } from "./render-app";

/** Completes the welcome and email screens of the rendered app, and returns the code that is sent to `email`. */
export async function requestSignInCode(roleLabel: RegExp, email: string, typedEmail = email): Promise<string> {
  await pressButton(roleLabel);
  await enterText("Email", typedEmail);
  await pressButton("Send code");
  await screen.findByLabelText("Sign-in code");

  const emails = await readBody<{ subject: string }[]>(agent(server.toolsUrl).get("/emails").query({ to: email }));
  return getLatestSignInCode(emails);
}
