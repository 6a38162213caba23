import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "react-native-paper";

import { Card } from "../../../components/Card";
import { SecondaryText } from "../../../components/SecondaryText";

interface ExplanationCardProps {
  title: string;
  message: string;
  /** The button for the action that `message` explains. */
  children?: ReactNode;
}

export function ExplanationCard({ title, message, children }: ExplanationCardProps) {
  return (
    <Card>
      <View>
        <Text variant="titleMedium">{title}</Text>
        <SecondaryText>{message}</SecondaryText>
      </View>
      {children}
    </Card>
  );
}
