import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAnimation } from "../../hooks/useAnimation";
import { Card } from "../Card";
import { ListRow } from "../ListRow";
import { LoopPreview } from "../matrix/LoopPreview";
import { type AnimationChoiceProps, AnimationPicker } from "./AnimationPicker";

/** A card that shows the selected animation and opens the picker. */
export function AnimationField(props: AnimationChoiceProps) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const animation = useAnimation(props.selectedId) ?? props.nullOption;

  return (
    <Card isPadded={false}>
      <ListRow
        title={props.title}
        subtitle={animation?.name ?? t("common.animationPicker.default")}
        leading={animation && <LoopPreview frames={animation.frames} diameter={52} />}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && <AnimationPicker {...props} onDismiss={() => setIsPickerOpen(false)} />}
    </Card>
  );
}
