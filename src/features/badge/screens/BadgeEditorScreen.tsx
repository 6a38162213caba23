import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { useAtomValue } from "jotai";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { ScrollView } from "react-native";
import { v4 as createUuid } from "uuid";

import { customBadgesAtom } from "../../../atoms/collectionAtoms";
import { PillButton } from "../../../components/PillButton";
import { ScrollScreen } from "../../../components/ScrollScreen";
import { isShallowEqual } from "../../../core/isShallowEqual";
import {
  type CustomBadge,
  DEFAULT_BADGE_ICON_ID,
  MAX_BADGE_TEXT_LENGTH,
} from "../../../models/Badge";
import type { StackRoutes } from "../../../models/Routes";
import { DeleteBadgeAction } from "../components/DeleteBadgeAction";
import { DiscardGuard } from "../components/DiscardGuard";
import { DraftPreview } from "../components/DraftPreview";
import { IconPicker } from "../components/IconPicker";
import { MessageField } from "../components/MessageField";
import { useBadgeActions } from "../hooks/useBadgeActions";
import { findBadgeTextError, normalizeBadgeText } from "../logic/badgeText";

type BadgeEditorScreenProps = NativeStackScreenProps<StackRoutes, "badgeEditor">;

function createEmptyBadge(): CustomBadge {
  return { id: createUuid(), text: "", iconId: DEFAULT_BADGE_ICON_ID };
}

export function BadgeEditorScreen({ navigation, route }: BadgeEditorScreenProps) {
  const { t } = useTranslation();
  const { saveBadge, deleteBadge } = useBadgeActions();
  const savedBadge = useAtomValue(customBadgesAtom).find(({ id }) => id === route.params.badgeId);
  const scrollViewRef = useRef<ScrollView>(null);
  const [initialBadge] = useState(savedBadge ?? createEmptyBadge);
  const [input, setInput] = useState(initialBadge.text);
  const [iconId, setIconId] = useState(initialBadge.iconId);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isFinished, setIsFinished] = useState(false);

  // Leaving waits for the render in which `DiscardGuard` no longer blocks it.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  const badge = { id: initialBadge.id, text: normalizeBadgeText(input), iconId };
  const error = findBadgeTextError(badge.text);
  const errorText =
    error && (hasSubmitted || error.code !== "empty")
      ? t(`badge.editor.errors.${error.code}`, { ...error, maxLength: MAX_BADGE_TEXT_LENGTH })
      : undefined;

  async function submitBadge() {
    setHasSubmitted(true);
    if (error) scrollViewRef.current?.scrollTo({ y: 0 });
    else setIsFinished(await saveBadge(badge));
  }

  function removeBadge() {
    deleteBadge(badge.id);
    setIsFinished(true);
  }

  return (
    <ScrollScreen
      scrollViewRef={scrollViewRef}
      title={t(route.params.badgeId ? "badge.editor.editTitle" : "badge.custom.create")}
      actions={savedBadge && <DeleteBadgeAction text={savedBadge.text} onDelete={removeBadge} />}
      footer={<PillButton label={t("common.save")} onPress={submitBadge} />}
    >
      <DraftPreview text={badge.text} iconId={iconId} />
      <MessageField value={input} errorText={errorText} onChangeText={setInput} />
      <IconPicker iconId={iconId} onSelect={setIconId} />
      <DiscardGuard isDirty={!isFinished && !isShallowEqual(badge, initialBadge)} />
    </ScrollScreen>
  );
}
