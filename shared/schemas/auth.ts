import { z } from "zod";
import { buildTextSchema, emailSchema } from "./common";
import { userSchema } from "./user";

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MIN = 10;

export const requestCodeSchema = z.object({ email: emailSchema });

export const verifyCodeSchema = z.object({
  email: emailSchema,
  code: buildTextSchema(20)
    .overwrite((text) => text.replace(/[\s-]/g, ""))
    .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), `Enter the ${SIGN_IN_CODE_LENGTH}-digit code`),
});

export const refreshSessionSchema = z.object({ refreshToken: buildTextSchema(200) });
export const sessionTokenSchema = z.object({ token: z.string() });
export const signInResultSchema = z.object({ token: z.string(), refreshToken: z.string(), user: userSchema });

export type RequestCodeInput = z.infer<typeof requestCodeSchema>;
export type VerifyCodeInput = z.infer<typeof verifyCodeSchema>;
export type SignInResult = z.infer<typeof signInResultSchema>;
