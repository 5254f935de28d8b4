import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from "react";
import { StyleSheet, View } from "react-native";

/** Sheet contents by portal id, in the order in which they opened. */
type SheetLayers = ReadonlyMap<string, ReactNode>;

const SetLayersContext = createContext<Dispatch<SetStateAction<SheetLayers>> | null>(null);

/** Draws open sheets over the navigators, and hides everything under the top sheet from screen readers. */
export const SheetProvider = ({ children }: { children: ReactNode }): ReactElement => {
  const [layers, setLayers] = useState<SheetLayers>(new Map());
  return (
    <SetLayersContext value={setLayers}>
      <View style={styles.fill}>
        <View aria-hidden={layers.size > 0} collapsable={false} style={styles.fill}>
          {children}
        </View>
        {[...layers].map(([id, content], index) => (
          <View
            key={id}
            aria-hidden={index < layers.size - 1}
            collapsable={false}
            style={StyleSheet.absoluteFill}
          >
            {content}
          </View>
        ))}
      </View>
    </SetLayersContext>
  );
};

/** Unlike the library's modal sheet, the content never outlives its owner, even during the opening animation. */
export const SheetPortal = ({ children }: { children: ReactNode }): null => {
  const id = useId();
  const setLayers = useContext(SetLayersContext);
  if (!setLayers) throw new Error("SheetPortal requires a SheetProvider ancestor");

  useLayoutEffect(() => setLayers((layers) => new Map(layers).set(id, children)), [id, children, setLayers]);
  useLayoutEffect(
    () => () => setLayers((layers) => new Map([...layers].filter(([layerId]) => layerId !== id))),
    [id, setLayers],
  );
  return null;
};

const styles = StyleSheet.create({ fill: { flex: 1 } });
