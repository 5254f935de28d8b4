import { z } from "zod";

export const credentialsSchema = z.object({
  email: z.string().trim().pipe(z.email()),
  password: z.string().min(1),
});

export type Credentials = z.infer<typeof credentialsSchema>;

export const passwordResetSchema = credentialsSchema.pick({ email: true });
