import { type ReactElement, useState } from "react";

import { getTotalHours } from "@/src/domain/hoursTotals";
import {
  findNextSigner,
  getForemanSigner,
  listCrewSigners,
  recordProblems,
  recordSignature,
  type Signer,
  type SigningInput,
} from "@/src/domain/timesheetSigning";
import { useProfile } from "@/src/hooks/useProfile";
import { useDependencies } from "@/src/hooks/useRuntime";

import { useEditContent } from "../useEditContent";
import { useWizard } from "../wizardContext";
import type { ProblemInput } from "./ProblemSheet";
import { SignerLanguageProvider } from "./SignerLanguageProvider";
import { SignerList } from "./SignerList";
import { SignerPad } from "./SignerPad";
import { useSubmission } from "./useSubmission";

const getSignerKey = (signer: Signer): string => `${signer.role}/${signer.id}`;

export const SignaturesStep = (): ReactElement => {
  const content = useWizard((wizard) => wizard.content);
  const startsAtFirstPad = useWizard((wizard) => wizard.startsAtFirstPad);
  const editContent = useEditContent();
  const submission = useSubmission();
  const { user } = useProfile();
  const { clock, system } = useDependencies();
  const crew = listCrewSigners(content);
  const foreman = getForemanSigner(content, user);
  const signers = [...crew, foreman];
  const firstSigner = findNextSigner(crew) ?? (foreman.signature ? null : foreman);
  const crewWithoutHours = crew.filter((signer) => getTotalHours(signer.hours) === 0);

  const [activeKey, setActiveKey] = useState(
    startsAtFirstPad && firstSigner && crewWithoutHours.length === 0 ? getSignerKey(firstSigner) : null,
  );
  const activeSigner = signers.find((signer) => getSignerKey(signer) === activeKey);
  const openPad = (signer: Signer): void => setActiveKey(getSignerKey(signer));

  if (!activeSigner) {
    return (
      <SignerList
        submission={submission}
        crew={crew}
        crewWithoutHours={crewWithoutHours}
        foreman={foreman}
        firstSigner={firstSigner}
        onOpenPad={openPad}
      />
    );
  }

  const nextSigner = findNextSigner(crew, activeSigner) ?? foreman;
  const completePad = (input: SigningInput): void => {
    // A signature needs no confirmation, so the edit is applied at once.
    void editContent((current) => ({
      ...current,
      ...recordSignature(current, activeSigner, input, clock.getTime()),
    }));
    if (activeSigner.role === "foreman") return submission.submitSheet();
    system.playHaptic("selection");
    openPad(nextSigner);
  };

  const changeProblems = (problems: ProblemInput[]): Promise<boolean> =>
    editContent((current) => ({ ...current, ...recordProblems(current, activeSigner, problems) }));

  return (
    <SignerLanguageProvider key={activeKey}>
      <SignerPad
        content={content}
        signer={activeSigner}
        signers={signers}
        nextSigner={nextSigner}
        isSubmitting={submission.isSubmitting}
        onComplete={completePad}
        onProblemsChange={changeProblems}
        onClose={() => setActiveKey(null)}
      />
    </SignerLanguageProvider>
  );
};
