import { NavigationContext } from "@react-navigation/native";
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

interface SheetLayer {
  content: ReactNode;
  isHidden: boolean;
}

/** Layers by portal id, in the order in which they opened. */
type SheetLayers = ReadonlyMap<string, SheetLayer>;

const SetLayersContext = createContext<Dispatch<SetStateAction<SheetLayers>> | null>(null);

/** Draws open sheets over the navigators, and hides everything under the top sheet from screen readers. */
export const SheetProvider = ({ children }: { children: ReactNode }): ReactElement => {
  const [layers, setLayers] = useState<SheetLayers>(new Map());
  const topLayerId = [...layers].filter(([, layer]) => !layer.isHidden).at(-1)?.[0];
  return (
    <SetLayersContext value={setLayers}>
      <View style={styles.fill}>
        <View aria-hidden={topLayerId !== undefined} collapsable={false} style={styles.fill}>
          {children}
        </View>
        {[...layers].map(([id, { content, isHidden }]) => (
          <View
            key={id}
            aria-hidden={id !== topLayerId}
            collapsable={false}
            pointerEvents={isHidden ? "none" : "auto"}
            style={[StyleSheet.absoluteFill, isHidden && styles.hidden]}
          >
            {content}
          </View>
        ))}
      </View>
    </SetLayersContext>
  );
};

interface SheetPortalProps {
  /** Keeps the content mounted, with its state, but out of sight and reach. */
  isHidden: boolean;
  children: ReactNode;
}

/** Unlike the library's modal sheet, the content never outlives its owner, even during the opening animation. */
export const SheetPortal = ({ isHidden, children }: SheetPortalProps): null => {
  const id = useId();
  const navigation = useContext(NavigationContext);
  const setLayers = useContext(SetLayersContext);
  if (!setLayers) throw new Error("SheetPortal requires a SheetProvider ancestor");

  useLayoutEffect(() => {
    // The owner's navigation lets a nested sheet see that the owner's screen is covered.
    const content = <NavigationContext value={navigation}>{children}</NavigationContext>;
    setLayers((layers) => new Map(layers).set(id, { content, isHidden }));
  }, [id, children, isHidden, navigation, setLayers]);
  useLayoutEffect(
    () => () => setLayers((layers) => new Map([...layers].filter(([layerId]) => layerId !== id))),
    [id, setLayers],
  );
  return null;
};

const styles = StyleSheet.create({ fill: { flex: 1 }, hidden: { opacity: 0, zIndex: -1 } });
