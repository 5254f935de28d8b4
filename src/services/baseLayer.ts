import { z } from "zod";

import { readLocalValue, writeLocalValue } from "@/src/database/localValues";
import type { AccountContext } from "@/src/sync/context";
import type { BaseLayer } from "@/src/types/map";

const BASE_LAYER_KEY = "preferredBaseLayer";
const baseLayerSchema = z.enum(["satellite", "siteMap"]);

/** Returns the layer that the user wants while online. */
export const getPreferredBaseLayer = async (account: AccountContext): Promise<BaseLayer> =>
  (await account.database.read((db) => readLocalValue(db, BASE_LAYER_KEY, baseLayerSchema))) ?? "satellite";

export const storePreferredBaseLayer = (account: AccountContext, baseLayer: BaseLayer): Promise<void> =>
  account.database.write((db) => writeLocalValue(db, BASE_LAYER_KEY, baseLayer));
