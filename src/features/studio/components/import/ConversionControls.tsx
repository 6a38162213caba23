import { useTranslation } from "react-i18next";

import { Card } from "../../../../components/Card";
import { ListRow } from "../../../../components/ListRow";
import { SegmentedChoice } from "../../../../components/SegmentedChoice";
import { SliderCard } from "../../../../components/SliderCard";
import { ToggleSwitch } from "../../../../components/ToggleSwitch";
import { MATRIX_SIZES } from "../../../../models/Matrix";
import { type ConversionOptions, MAX_CONTRAST, SCALE_MODES } from "../../logic/image/types";
import { ScaleDownHint } from "../ScaleDownHint";

const CONTRAST_STEP = 5;
const SWITCH_OPTION_NAMES = ["isInverted", "isDithered"] as const;

interface ConversionControlsProps {
  options: ConversionOptions;
  onChange: (patch: Partial<ConversionOptions>) => void;
}

export function ConversionControls({ options, onChange }: ConversionControlsProps) {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <SegmentedChoice
          label={t("studio.conversion.scaleMode")}
          options={SCALE_MODES.map((value) => ({ value, label: t(`studio.conversion.${value}`) }))}
          selectedValue={options.scaleMode}
          onSelect={(scaleMode) => onChange({ scaleMode })}
        />
        <SegmentedChoice
          label={t("studio.conversion.size")}
          options={MATRIX_SIZES.map((size) => ({ value: size, label: t("studio.size", { size }) }))}
          selectedValue={options.size}
          onSelect={(size) => onChange({ size })}
        />
      </Card>
      <ScaleDownHint size={options.size} />
      <SliderCard
        label={t("studio.conversion.contrast")}
        value={options.contrast}
        valueText={t("common.percent", { value: options.contrast })}
        minimumValue={0}
        maximumValue={MAX_CONTRAST}
        step={CONTRAST_STEP}
        onValueChange={(contrast) => onChange({ contrast })}
      />
      <Card isPadded={false}>
        {SWITCH_OPTION_NAMES.map((name) => (
          <ListRow
            key={name}
            title={t(`studio.conversion.${name}.title`)}
            subtitle={t(`studio.conversion.${name}.description`)}
            trailing={
              <ToggleSwitch
                label={t(`studio.conversion.${name}.title`)}
                value={options[name]}
                onValueChange={(value) => onChange({ [name]: value })}
              />
            }
          />
        ))}
      </Card>
    </>
  );
}
