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

const password = "putlog-demo";

/** Each login is a row of its company's users.csv. */
export const DEMO_LOGINS = {
  foreman: {
    label: "Foreman",
    name: "Sam Ortega",
    email: "sam@northgate.test",
    password,
    roles: ["foreman"],
  },
  secondForeman: {
    label: "Second foreman",
    name: "Priya Nair",
    email: "priya@northgate.test",
    password,
    roles: ["foreman"],
  },
  supervisor: {
    label: "Supervisor",
    name: "Jo Becker",
    email: "jo@northgate.test",
    password,
    roles: ["supervisor"],
  },
  approver: {
    label: "Approver",
    name: "Dana Whitlock",
    email: "dana@northgate.test",
    password,
    roles: ["approver"],
  },
  allRoles: {
    label: "All roles",
    name: "Alex Moreno",
    email: "alex@northgate.test",
    password,
    roles: ["foreman", "supervisor", "approver"],
  },
  newForeman: {
    label: "Foreman with no sheets",
    name: "Chris Boyd",
    email: "chris@northgate.test",
    password,
    roles: ["foreman"],
  },
  otherCompanyForeman: {
    label: "Another company's foreman",
    name: "Erin Walsh",
    email: "erin@redrock.test",
    password,
    roles: ["foreman"],
  },
} satisfies Record<string, DemoLogin>;

export type DemoLoginKey = keyof typeof DEMO_LOGINS;
