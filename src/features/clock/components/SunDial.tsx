import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Circle, G, Path, Text } from "react-native-svg";

import type { Coordinates } from "../../../models/Coordinates";
import { fontFamilies } from "../../../theme/fonts";
import { isDaylight } from "../logic/daylight";
import { getDayFraction, getTimeOfDayMs } from "../logic/wallClock";
import { buildTickPath, getDialPoint, listEvenFractions } from "./dialGeometry";
import { DialMarker } from "./DialMarker";
import { DIAL_COLORS } from "./skyColors";

const DIAL_SIZE = 248;
const VIEW_BOX = `${-DIAL_SIZE / 2} ${-DIAL_SIZE / 2} ${DIAL_SIZE} ${DIAL_SIZE}`;
const FACE_RADIUS = 116;
const TICK_RADIUS = 100;
const LABEL_RADIUS = 70;
const LABEL_BASELINE_OFFSET = 4;

/** One tick per 15 minutes. */
const TICK_FRACTIONS = listEvenFractions(96);
const HOUR_NAMES = ["midnight", "morning", "noon", "evening"] as const;

const PRIMARY_TEXT = {
  textAnchor: "middle",
  fontFamily: fontFamilies.medium,
  fill: DIAL_COLORS.text,
} as const;
const SECONDARY_TEXT = {
  textAnchor: "middle",
  fontFamily: fontFamilies.regular,
  fill: DIAL_COLORS.secondaryText,
} as const;

interface SunDialProps {
  timeMs: number;
  location: Coordinates;
  uses24HourClock: boolean;
  title: string;
  caption: string;
}

export function SunDial({ timeMs, location, uses24HourClock, title, caption }: SunDialProps) {
  const { t } = useTranslation();
  const dayTicks = TICK_FRACTIONS.filter((dayFraction) =>
    isDaylight(getTimeOfDayMs(timeMs, dayFraction), location),
  );
  const nightTicks = TICK_FRACTIONS.filter((dayFraction) => !dayTicks.includes(dayFraction));

  return (
    <View accessible role="img" aria-label={t("clock.sky.dialLabel", { title, caption })}>
      <Svg width={DIAL_SIZE} height={DIAL_SIZE} viewBox={VIEW_BOX}>
        <Circle r={FACE_RADIUS} fill={DIAL_COLORS.face} />
        <G strokeWidth={3} strokeLinecap="round">
          <Path
            d={buildTickPath(dayTicks, TICK_RADIUS - 6, TICK_RADIUS + 6)}
            stroke={DIAL_COLORS.daylight}
          />
          <Path
            d={buildTickPath(nightTicks, TICK_RADIUS - 0.5, TICK_RADIUS + 0.5)}
            stroke={DIAL_COLORS.night}
          />
        </G>
        {HOUR_NAMES.map((name, index) => {
          const { x, y } = getDialPoint(index / HOUR_NAMES.length, LABEL_RADIUS);
          return (
            <Text
              key={name}
              x={Math.round(x)}
              y={Math.round(y) + LABEL_BASELINE_OFFSET}
              fontSize={12}
              {...SECONDARY_TEXT}
            >
              {t(`clock.sky.${uses24HourClock ? "hours24" : "hours12"}.${name}`)}
            </Text>
          );
        })}
        <Text y={-2} fontSize={17} {...PRIMARY_TEXT}>
          {title}
        </Text>
        <Text y={17} fontSize={13} {...SECONDARY_TEXT}>
          {caption}
        </Text>
        <DialMarker
          center={getDialPoint(getDayFraction(timeMs), TICK_RADIUS)}
          isSun={isDaylight(timeMs, location)}
        />
      </Svg>
    </View>
  );
}
