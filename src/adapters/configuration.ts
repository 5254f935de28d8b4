import { z } from "zod";

const requiredValueSchema = z.string().trim().min(1);

const environmentSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: requiredValueSchema,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: requiredValueSchema,
  EXPO_PUBLIC_FIREBASE_APP_ID: requiredValueSchema,
  EXPO_PUBLIC_FUNCTIONS_REGION: z.string().trim().optional(),
  EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN: requiredValueSchema,
});

export type Environment = Record<keyof z.input<typeof environmentSchema>, string | undefined>;

export interface Configuration {
  firebaseOptions: { apiKey: string; projectId: string; appId: string };
  /** Undefined selects Firebase's default region. */
  functionsRegion: string | undefined;
  mapboxAccessToken: string;
}

/** Throws an error that names every missing variable. */
export const parseConfiguration = (environment: Environment): Configuration => {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) {
    const names = error.issues.map((issue) => issue.path.join("."));
    throw new Error(`Missing configuration: ${names.join(", ")}. Copy .env.example to .env and fill it in.`);
  }
  // A secret token (sk.) would be readable by anyone who has the app.
  if (!data.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN.startsWith("pk.")) {
    throw new Error('EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN must be a public token, which starts with "pk.".');
  }
  return {
    firebaseOptions: {
      apiKey: data.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: data.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: data.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    functionsRegion: data.EXPO_PUBLIC_FUNCTIONS_REGION || undefined,
    mapboxAccessToken: data.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN,
  };
};
