import type { Toy } from "../../../engine/types";
import { renderAlwaysOnClip, renderLiveClip } from "./petClip";
import { reducePetEvent } from "./petReducers";
import { INITIAL_PET_STATE, type PetState, storedPetStateSchema } from "./petState";
import { getStatusText } from "./petStatus";

export const petToy: Toy<PetState> = {
  id: "pet",
  initialState: INITIAL_PET_STATE,
  storedStateSchema: storedPetStateSchema,

  getRequiredFeeds(_state, { canReadSensors, hasAccelerometer }) {
    return canReadSensors && hasAccelerometer ? ["motion"] : [];
  },

  reduceEvent(state, event, context) {
    return { state: reducePetEvent(state, event, context) };
  },

  renderClip(state, context) {
    return context.displayMode === "live"
      ? renderLiveClip(state, context)
      : renderAlwaysOnClip(state, context);
  },

  getSummary(state, context, t) {
    const status = getStatusText(state, context, t);
    return { text: context.hasAccelerometer ? status : t("pet.noSensor.summary", { status }) };
  },
};
