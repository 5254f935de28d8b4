import type { ChecklistItem, LocalizedText } from "./checklist";

// The checks that several scaffold types share. Each is worded so that Pass means safe.
// Stored inspections refer to item ids, so an id never changes.

export const SECTIONS = {
  base: { en: "Base and footing", es: "Base y apoyo" },
  structure: { en: "Structure", es: "Estructura" },
  rigging: { en: "Supports and ropes", es: "Soportes y cables" },
  platforms: { en: "Platforms and rails", es: "Plataformas y barandales" },
  access: { en: "Access", es: "Acceso" },
  surroundings: { en: "Load and surroundings", es: "Carga y entorno" },
} satisfies Record<string, LocalizedText>;

export const FOOTING_ITEM: ChecklistItem = {
  id: "footing",
  section: SECTIONS.base,
  text: { en: "Base plates and mud sills in place", es: "Placas base y durmientes colocados" },
  hint: { en: "On firm footing that does not settle", es: "Sobre suelo firme que no se hunde" },
  reference: "29 CFR 1926.451(c)(2)",
};

export const PLUMB_ITEM: ChecklistItem = {
  id: "plumb",
  section: SECTIONS.base,
  text: { en: "Uprights plumb and braced", es: "Postes a plomo y arriostrados" },
  hint: { en: "No lean and no sway", es: "Sin inclinación ni balanceo" },
  reference: "29 CFR 1926.451(c)(3)",
};

export const TIES_ITEM: ChecklistItem = {
  id: "ties",
  section: SECTIONS.structure,
  text: { en: "Tied where needed", es: "Amarrado donde se requiere" },
  hint: {
    en: "If taller than 4 × the base width: every 20 ft up (26 ft if over 3 ft wide), at both ends and every 30 ft along",
    es: "Si la altura supera 4 × el ancho de la base: cada 20 pies de alto (26 si mide más de 3 pies de ancho), en ambos extremos y cada 30 pies de largo",
  },
  reference: "29 CFR 1926.451(c)(1)",
};

export const PARTS_ITEMS: ChecklistItem[] = [
  {
    id: "parts_sound",
    section: SECTIONS.structure,
    text: { en: "All parts sound", es: "Todas las piezas en buen estado" },
    hint: { en: "Nothing damaged or weakened", es: "Nada dañado ni debilitado" },
    reference: "29 CFR 1926.451(f)(3)-(4)",
  },
  {
    id: "parts_fit",
    section: SECTIONS.structure,
    text: { en: "Mixed parts fit together", es: "Las piezas mezcladas encajan" },
    hint: {
      en: "Parts from different makers fit without force",
      es: "Las piezas de distintos fabricantes encajan sin forzarlas",
    },
    reference: "29 CFR 1926.451(b)(10)",
  },
];

export const PLATFORM_ITEMS: ChecklistItem[] = [
  {
    id: "decking",
    section: SECTIONS.platforms,
    text: { en: "Decks fully planked", es: "Plataformas con todos sus tablones" },
    hint: { en: "Gaps 1 in or less", es: "Separaciones de 1 pulg o menos" },
    reference: "29 CFR 1926.451(b)(1)",
  },
  {
    id: "guardrails",
    section: SECTIONS.platforms,
    text: { en: "Top rails and midrails in place", es: "Barandales superior e intermedio colocados" },
    hint: {
      en: "Above 10 ft: top rail 38 to 45 in above the deck, midrail about halfway",
      es: "A más de 10 pies: el superior de 38 a 45 pulg sobre la plataforma y el intermedio a media altura",
    },
    reference: "29 CFR 1926.451(g)(1), (g)(4)",
  },
  {
    id: "toeboards",
    section: SECTIONS.platforms,
    text: { en: "Toeboards in place", es: "Rodapiés colocados" },
    hint: { en: "At least 3.5 in high", es: "De al menos 3.5 pulg de alto" },
    reference: "29 CFR 1926.451(h)(4)",
  },
  {
    id: "platform_width",
    section: SECTIONS.platforms,
    text: { en: "Platforms wide enough", es: "Plataformas con ancho suficiente" },
    hint: { en: "At least 18 in", es: "Al menos 18 pulg" },
    reference: "29 CFR 1926.451(b)(2)",
  },
  {
    id: "front_edge",
    section: SECTIONS.platforms,
    text: { en: "Front edge close or guarded", es: "Borde frontal cercano o protegido" },
    hint: {
      en: "Within 14 in of the work, unless guarded",
      es: "A 14 pulg o menos del trabajo, salvo que esté protegido",
    },
    reference: "29 CFR 1926.451(b)(3)",
  },
  {
    id: "plank_ends",
    section: SECTIONS.platforms,
    text: { en: "Plank ends supported", es: "Extremos de los tablones apoyados" },
    hint: {
      en: "6 in past the support unless cleated, and 12 in at most (18 in for planks over 10 ft)",
      es: "Sobresalen 6 pulg del apoyo, salvo con topes, y 12 como máximo (18 en tablones de más de 10 pies)",
    },
    reference: "29 CFR 1926.451(b)(4)-(5)",
  },
  {
    id: "plank_laps",
    section: SECTIONS.platforms,
    text: { en: "Planks lapped over a support", es: "Tablones traslapados sobre un apoyo" },
    hint: { en: "Laps at least 12 in", es: "Traslapes de al menos 12 pulg" },
    reference: "29 CFR 1926.451(b)(6)-(7)",
  },
];

export const ACCESS_ITEM: ChecklistItem = {
  id: "access",
  section: SECTIONS.access,
  text: { en: "Safe way up and down", es: "Acceso seguro para subir y bajar" },
  hint: {
    en: "Ladder, stair or ramp for a step over 2 ft. No climbing on braces",
    es: "Escalera o rampa si el desnivel supera 2 pies. Nadie sube por las crucetas",
  },
  reference: "29 CFR 1926.451(e)(1)",
};

export const LADDER_ITEM: ChecklistItem = {
  id: "ladder",
  section: SECTIONS.access,
  text: { en: "Attached ladder set correctly", es: "Escalera adosada bien instalada" },
  hint: {
    en: "First rung within 24 in, and a rest platform every 35 ft",
    es: "Primer peldaño a 24 pulg o menos y un descanso cada 35 pies",
  },
  reference: "29 CFR 1926.451(e)(2)",
};

export const SURROUNDINGS_ITEMS: ChecklistItem[] = [
  {
    id: "load",
    section: SECTIONS.surroundings,
    text: { en: "Load within the rating", es: "Carga dentro de la capacidad" },
    hint: { en: "Count people, tools and material", es: "Cuente personas, herramientas y material" },
    reference: "29 CFR 1926.451(f)(1)",
  },
  {
    id: "people_below",
    section: SECTIONS.surroundings,
    text: { en: "People below protected", es: "Personas de abajo protegidas" },
    hint: { en: "Nothing can fall on anyone", es: "Nada puede caerle a nadie" },
    reference: "29 CFR 1926.451(h)(2)",
  },
  {
    id: "power_lines",
    section: SECTIONS.surroundings,
    text: { en: "Clear of power lines", es: "Lejos de líneas eléctricas" },
    hint: {
      en: "10 ft, plus 0.4 in for each kV above 50 kV. 3 ft from insulated lines under 300 V",
      es: "10 pies, más 0.4 pulg por cada kV sobre 50 kV. 3 pies de líneas aisladas de menos de 300 V",
    },
    reference: "29 CFR 1926.451(f)(6)",
  },
  {
    id: "housekeeping",
    section: SECTIONS.surroundings,
    text: { en: "Decks clear", es: "Plataformas despejadas" },
    hint: {
      en: "No debris, snow or ice, and nothing stacked to stand on",
      es: "Sin escombros, nieve ni hielo, y nada improvisado para ganar altura",
    },
    reference: "29 CFR 1926.451(f)(8), (f)(13)-(15)",
  },
  {
    id: "weather",
    section: SECTIONS.surroundings,
    text: { en: "Weather safe for work", es: "Clima seguro para trabajar" },
    hint: { en: "No storm or high wind", es: "Sin tormenta ni viento fuerte" },
    reference: "29 CFR 1926.451(f)(12)",
  },
];
