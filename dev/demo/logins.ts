import type { Role } from "@/src/domain/company";

export interface DemoLogin {
  label: string;
  name: string;
  email: string;
  password: string;
  roles: Role[];
}

export const DEMO_COMPANY_ID = "northgate";
export const OTHER_COMPANY_ID = "redrock";

export const DEMO_PASSWORD = "putlog-demo";

/** Each login is a row of its company's users.csv. */
export const DEMO_LOGINS = {
  foreman: {
    label: "Foreman",
    name: "Sam Ortega",
    email: "sam@northgate.test",
    password: DEMO_PASSWORD,
    roles: ["foreman"],
  },
  secondForeman: {
    label: "Second foreman",
    name: "Priya Nair",
    email: "priya@northgate.test",
    password: DEMO_PASSWORD,
    roles: ["foreman"],
  },
  supervisor: {
    label: "Supervisor",
    name: "Jo Becker",
    email: "jo@northgate.test",
    password: DEMO_PASSWORD,
    roles: ["supervisor"],
  },
  approver: {
    label: "Approver",
    name: "Dana Whitlock",
    email: "dana@northgate.test",
    password: DEMO_PASSWORD,
    roles: ["approver"],
  },
  allRoles: {
    label: "All roles",
    name: "Alex Moreno",
    email: "alex@northgate.test",
    password: DEMO_PASSWORD,
    roles: ["foreman", "supervisor", "approver"],
  },
  newForeman: {
    label: "Foreman with no sheets",
    name: "Chris Boyd",
    email: "chris@northgate.test",
    password: DEMO_PASSWORD,
    roles: ["foreman"],
  },
  otherCompanyForeman: {
    label: "Another company's foreman",
    name: "Erin Walsh",
    email: "erin@redrock.test",
    password: DEMO_PASSWORD,
    roles: ["foreman"],
  },
} satisfies Record<string, DemoLogin>;

export type DemoLoginKey = keyof typeof DEMO_LOGINS;
