import { type ReactElement, useState } from "react";

import { DEMO_LOGINS, type DemoLogin } from "@/dev/demo/logins";

/** React ignores a direct assignment to `value`, so the prototype's setter is called instead. */
const fillInput = (input: HTMLInputElement, text: string): void => {
  Reflect.set(Object.getPrototypeOf(input), "value", text, input);
  input.dispatchEvent(new Event("input", { bubbles: true }));
};

export const LoginSection = ({ appDocument }: { appDocument: Document }): ReactElement => {
  const [hint, setHint] = useState("Choose one to fill in the sign-in form.");

  const fillSignInForm = ({ email, password }: DemoLogin): void => {
    const emailInput = appDocument.querySelector<HTMLInputElement>(
      "input[type=email], input[inputmode=email]",
    );
    const passwordInput = appDocument.querySelector<HTMLInputElement>("input[type=password]");
    if (!emailInput || !passwordInput) {
      setHint("Sign out in the app's Settings first.");
      return;
    }
    fillInput(emailInput, email);
    fillInput(passwordInput, password);
    setHint(`${email} / ${password}. Now press Sign in.`);
  };

  return (
    <section>
      <h2>Test logins</h2>
      <div className="preview-logins">
        {Object.values(DEMO_LOGINS).map((login) => (
          <button key={login.email} title={login.email} onClick={() => fillSignInForm(login)}>
            {login.label}
          </button>
        ))}
      </div>
      <p role="status">{hint}</p>
    </section>
  );
};
