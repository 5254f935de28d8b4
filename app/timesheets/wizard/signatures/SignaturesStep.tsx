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

import type { SignaturesStepProps } from "../signaturesStepProps";
import { SignerLanguageProvider } from "./SignerLanguageProvider";
import { SignerList } from "./SignerList";
import { SignerPad } from "./SignerPad";

const getSignerKey = (signer: Signer): string => `${signer.role}/${signer.id}`;

export const SignaturesStep = (props: SignaturesStepProps): ReactElement => {
  const { content, startsAtFirstPad, isSubmitting, onChange, onSubmit } = props;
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
        {...props}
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
    const change = recordSignature(content, activeSigner, input, clock.getTime());
    if (activeSigner.role === "foreman") return onSubmit(change);
    system.playHaptic("selection");
    onChange(change);
    openPad(nextSigner);
  };

  return (
    <SignerLanguageProvider key={activeKey}>
      <SignerPad
        content={content}
        signer={activeSigner}
        signers={signers}
        nextSigner={nextSigner}
        isSubmitting={isSubmitting}
        onComplete={completePad}
        onProblemsChange={(problems) => onChange(recordProblems(content, activeSigner, problems))}
        onClose={() => setActiveKey(null)}
      />
    </SignerLanguageProvider>
  );
};
