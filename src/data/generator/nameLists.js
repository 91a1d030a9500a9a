// Generic names that are combined at random. They describe no real person or address.

const splitList = (text) => text.trim().split(/,\s+/);

export const FIRST_NAMES = splitList(`
  Anke, Bernd, Carla, Dirk, Elke, Frank, Gesa, Heiko, Imke, Jan, Karin, Lars, Maren, Nils, Petra, Rolf, Silke, Uwe`);

export const LAST_NAMES = splitList(`
  Ahrens, Behnke, Cordes, Dierks, Eggers, Focke, Grote, Hinrichs, Jansen, Köster, Lüders, Meinke, Otte, Pape, Röhrs,
  Stelter, Thies, Wilkens, Zeller`);

export const STREET_NAMES = splitList(`
  Birkenweg, Am Erlenbach, Am Anger, Mühlenstraße, Dorfstraße, Feldmark, Wiesengrund, Steinbrink, Nordkamp,
  Kirchweg, Ziegeleiweg, Lindenallee, Im Winkel`);

export const FIELD_NAMES = {
  en: splitList(`
    Long Meadow, Mill Field, Pond Corner, North Slope, Brook Piece, Church Acre, Oak Close, Top Ground, Stony Furlong,
    Barn Field, Willow Bottom, Fox Covert, Great Ley, Sandy Piece, Well Close, Lark Rise, Home Paddock, Clay Pits,
    Beacon Hill, Old Orchard, Ash Ground, Water Meadow, Far Strip, Quarry Field, Hare Run, Broad Acre, Lower Marsh,
    Windmill Piece, Heath Side, Railway Field, Spring Close, Middle Furlong, Thorn Croft, Sheep Walk, Bridge End,
    South Bank, Rookery Field, Little Common, Elm Row, Cross Lanes, Ditch Side`),
  de: splitList(`
    Lange Wiese, Mühlenfeld, Teichecke, Nordhang, Bachstück, Kirchacker, Eichenkamp, Hohes Feld, Steinbreite,
    Scheunenacker, Weidengrund, Fuchsberg, Große Weide, Sandstück, Brunnenkamp, Lerchenberg, Hauskoppel, Lehmkuhle,
    Wachtberg, Alter Obstgarten, Eschengrund, Auwiese, Hinterer Streifen, Am Steinbruch, Hasenheide, Breiter Acker,
    Unteres Moor, Windmühlenstück, Heidrand, An der Bahn, Quellkamp, Mittelgewann, Dornkamp, Schaftrift, An der Brücke,
    Südhang, Krähenfeld, Kleine Allmende, Ulmenreihe, Kreuzweg, Am Graben`),
};
