import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, type ScrollView } from "react-native";

import { PillButton } from "../../../components/PillButton";
import { ScrollScreen } from "../../../components/ScrollScreen";
import type { StackRoutes } from "../../../models/Routes";
import { DeleteBadgeAction } from "../components/DeleteBadgeAction";
import { DiscardGuard } from "../components/DiscardGuard";
import { DraftPreview } from "../components/DraftPreview";
import { IconPicker } from "../components/IconPicker";
import { MessageField } from "../components/MessageField";
import { useBadgeActions } from "../hooks/useBadgeActions";
import { useBadgeDraft } from "../hooks/useBadgeDraft";
import { findBadgeTextError } from "../logic/badgeText";

type BadgeEditorScreenProps = NativeStackScreenProps<StackRoutes, "badgeEditor">;

export function BadgeEditorScreen({ navigation, route }: BadgeEditorScreenProps) {
  const { badgeId } = route.params;
  const { t } = useTranslation();
  const { saveBadge, deleteBadge } = useBadgeActions();
  const { badge, savedBadge, isDirty, inputText, setInputText, setIconId } = useBadgeDraft(badgeId);
  const scrollViewRef = useRef<ScrollView>(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isFinished, setIsFinished] = useState(false);
  const error = findBadgeTextError(badge.text);
  const isErrorVisible = error !== null && (hasSubmitted || error.code !== "empty");

  // `goBack` has to follow the render in which `DiscardGuard` stops blocking it.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  async function submitBadge() {
    // On a short screen the keyboard covers the error message.
    Keyboard.dismiss();
    setHasSubmitted(true);
    if (error) scrollViewRef.current?.scrollTo({ y: 0 });
    else setIsFinished(await saveBadge(badge));
  }

  function confirmDeletion() {
    deleteBadge(badge.id);
    setIsFinished(true);
  }

  const deleteAction = badgeId !== undefined && savedBadge && (
    <DeleteBadgeAction text={savedBadge.text} onDelete={confirmDeletion} />
  );

  return (
    <ScrollScreen
      scrollViewRef={scrollViewRef}
      title={t(badgeId === undefined ? "badge.custom.create" : "badge.editor.editTitle")}
      actions={deleteAction}
      footer={<PillButton label={t("common.save")} onPress={submitBadge} />}
    >
      <DraftPreview text={badge.text} iconId={badge.iconId} />
      <MessageField
        value={inputText}
        error={isErrorVisible ? error : undefined}
        onChangeText={setInputText}
      />
      <IconPicker iconId={badge.iconId} onSelect={setIconId} />
      <DiscardGuard isDirty={isDirty && !isFinished} />
    </ScrollScreen>
  );
}
