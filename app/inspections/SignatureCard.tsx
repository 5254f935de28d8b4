import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SignatureImage } from "@/app/signatures/SignatureImage";
import { Card } from "@/src/components/Card";
import { ListRow } from "@/src/components/ListRow";

interface SignatureCardProps {
  signerName: string;
  subtitle: string;
  path: string;
  action?: ReactNode;
}

const SIGNATURE_WIDTH = 180;

export const SignatureCard = ({ signerName, subtitle, path, action }: SignatureCardProps): ReactElement => (
  <Card>
    <View style={styles.image}>
      <SignatureImage path={path} signerName={signerName} width={SIGNATURE_WIDTH} />
    </View>
    <ListRow isPadded={false} title={signerName} subtitle={subtitle} trailing={action} />
  </Card>
);

const styles = StyleSheet.create({ image: { alignItems: "flex-start" } });
