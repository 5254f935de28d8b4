import type { ChecklistItem } from "./checklist";
import { SECTIONS } from "./defaultChecklistItems";

// The checks that belong to one scaffold type. System scaffolds follow makers' practice and cite no regulation.

export const FRAME_ITEMS: ChecklistItem[] = [
  {
    id: "frame_braces",
    section: SECTIONS.structure,
    text: { en: "Braces secured", es: "Crucetas aseguradas" },
    hint: { en: "Every brace fastened at both ends", es: "Cada cruceta sujeta en ambos extremos" },
    reference: "29 CFR 1926.452(c)(2)",
  },
  {
    id: "frame_pins",
    section: SECTIONS.structure,
    text: { en: "Frames pinned together", es: "Marcos unidos con pasadores" },
    hint: { en: "Locked where uplift can occur", es: "Con seguro donde puedan levantarse" },
    reference: "29 CFR 1926.452(c)(3)-(4)",
  },
  {
    id: "frame_brackets",
    section: SECTIONS.structure,
    text: { en: "Brackets seated", es: "Ménsulas bien asentadas" },
    hint: {
      en: "Side and end brackets fully on the frame",
      es: "Las laterales y de extremo, bien apoyadas en el marco",
    },
    reference: "29 CFR 1926.452(c)(5)",
  },
];

export const SYSTEM_ITEMS: ChecklistItem[] = [
  {
    id: "system_jacks",
    section: SECTIONS.base,
    text: { en: "Base collars and jacks set", es: "Collarines y bases regulables colocados" },
    hint: { en: "Jacks within the maker's limit", es: "Extensión dentro del límite del fabricante" },
    reference: "",
  },
  {
    id: "system_locks",
    section: SECTIONS.structure,
    text: { en: "Wedges or cups locked", es: "Cuñas o copas aseguradas" },
    hint: { en: "At every connection", es: "En todas las conexiones" },
    reference: "",
  },
  {
    id: "system_diagonals",
    section: SECTIONS.structure,
    text: { en: "Diagonals in place", es: "Diagonales colocadas" },
    hint: { en: "As on the drawing", es: "Según el plano" },
    reference: "",
  },
  {
    id: "system_deck_locks",
    section: SECTIONS.structure,
    text: { en: "Deck locks closed", es: "Seguros de plataforma cerrados" },
    hint: { en: "No deck can lift", es: "Ninguna plataforma puede levantarse" },
    reference: "",
  },
];

export const TUBE_AND_CLAMP_ITEMS: ChecklistItem[] = [
  {
    id: "tube_cross_bracing",
    section: SECTIONS.structure,
    text: { en: "Cross bracing in place", es: "Arriostramiento transversal colocado" },
    hint: {
      en: "At the ends, every third set of posts and every fourth runner",
      es: "En los extremos, cada tercer par de postes y cada cuarto larguero",
    },
    reference: "29 CFR 1926.452(b)",
  },
  {
    id: "tube_diagonals",
    section: SECTIONS.structure,
    text: { en: "Lengthwise diagonals in place", es: "Diagonales longitudinales colocadas" },
    hint: { en: "On the inner and outer rows of posts", es: "En las filas interior y exterior de postes" },
    reference: "29 CFR 1926.452(b)",
  },
  {
    id: "tube_bearers",
    section: SECTIONS.structure,
    text: { en: "Bearers reach past the posts", es: "Los travesaños sobresalen de los postes" },
    hint: { en: "In full contact with the coupler", es: "En contacto total con la abrazadera" },
    reference: "29 CFR 1926.452(b)",
  },
  {
    id: "tube_couplers",
    section: SECTIONS.structure,
    text: { en: "Couplers sound and tight", es: "Abrazaderas sanas y apretadas" },
    hint: { en: "None cracked or loose", es: "Ninguna agrietada ni floja" },
    reference: "29 CFR 1926.452(b)",
  },
];

export const MOBILE_ITEMS: ChecklistItem[] = [
  {
    id: "mobile_casters",
    section: SECTIONS.base,
    text: { en: "Casters locked and pinned", es: "Ruedas frenadas y con pasador" },
    hint: {
      en: "Every brake on, every stem secured",
      es: "Todos los frenos puestos y los vástagos asegurados",
    },
    reference: "29 CFR 1926.452(w)",
  },
  {
    id: "mobile_level",
    section: SECTIONS.base,
    text: { en: "Tower level", es: "Torre nivelada" },
    hint: { en: "Leveled with screw jacks", es: "Nivelada con tornillos niveladores" },
    reference: "29 CFR 1926.452(w)",
  },
  {
    id: "mobile_deck_in_base",
    section: SECTIONS.base,
    text: { en: "Deck within the base", es: "Plataforma dentro de la base" },
    hint: { en: "Unless outriggers are fitted", es: "Salvo que tenga estabilizadores" },
    reference: "29 CFR 1926.452(w)",
  },
];

export const SUSPENSION_ITEMS: ChecklistItem[] = [
  {
    id: "suspended_supports",
    section: SECTIONS.rigging,
    text: { en: "Supports strong enough", es: "Soportes con resistencia suficiente" },
    hint: { en: "They hold 4 × the load", es: "Resisten 4 × la carga" },
    reference: "29 CFR 1926.451(d)(1)",
  },
  {
    id: "suspended_counterweights",
    section: SECTIONS.rigging,
    text: { en: "Counterweights solid and fastened", es: "Contrapesos sólidos y sujetos" },
    hint: { en: "No sand, gravel or other loose fill", es: "Sin arena, grava ni otro material suelto" },
    reference: "29 CFR 1926.451(d)(3)",
  },
  {
    id: "suspended_tiebacks",
    section: SECTIONS.rigging,
    text: { en: "Tiebacks in place", es: "Cables de retención colocados" },
    hint: { en: "Anchored to the structure", es: "Anclados a la estructura" },
    reference: "29 CFR 1926.451(d)(3)",
  },
  {
    id: "suspended_ropes",
    section: SECTIONS.rigging,
    text: { en: "Ropes sound", es: "Cables en buen estado" },
    hint: {
      en: "No repairs or kinks, and under 6 broken wires in a lay",
      es: "Sin reparaciones ni torceduras, y menos de 6 alambres rotos por paso",
    },
    reference: "29 CFR 1926.451(d)(6)-(16)",
  },
  {
    id: "suspended_clips",
    section: SECTIONS.rigging,
    text: { en: "Rope clips tight", es: "Grapas de cable apretadas" },
    hint: { en: "At least 3, retightened", es: "Al menos 3, reapretadas" },
    reference: "29 CFR 1926.451(d)(6)-(16)",
  },
  {
    id: "suspended_drum",
    section: SECTIONS.rigging,
    text: { en: "Enough rope on the drum", es: "Cable suficiente en el tambor" },
    hint: { en: "At least 4 wraps at the lowest point", es: "Al menos 4 vueltas en el punto más bajo" },
    reference: "29 CFR 1926.451(d)(6)-(16)",
  },
  {
    id: "suspended_brakes",
    section: SECTIONS.rigging,
    text: { en: "Both brakes work", es: "Ambos frenos funcionan" },
    hint: { en: "The operating brake and the automatic brake", es: "El freno de operación y el automático" },
    reference: "29 CFR 1926.451(d)(6)-(16)",
  },
];

export const FALL_ARREST_ITEMS: ChecklistItem[] = [
  {
    id: "suspended_harnesses",
    section: SECTIONS.platforms,
    text: { en: "A harness for each person", es: "Un arnés por persona" },
    hint: { en: "As well as the guardrails", es: "Además de los barandales" },
    reference: "29 CFR 1926.451(g)(1)",
  },
  {
    id: "suspended_lifelines",
    section: SECTIONS.platforms,
    text: { en: "Lifelines on their own anchors", es: "Líneas de vida con anclaje propio" },
    hint: { en: "Independent of the scaffold", es: "Independientes del andamio" },
    reference: "29 CFR 1926.451(g)(3)",
  },
];
