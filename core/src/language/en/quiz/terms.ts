import type { QuizRules } from '../../quizRules';

const telling = `
  copper, iron, tin, zinc, nickel, titanium
  sodium, potassium, calcium, magnesium, lithium
  carbon, silicon, sulfur, phosphorus, boron
  hydrogen, helium, oxygen, nitrogen, chlorine, argon
  uranium, plutonium, radium, thorium, polonium
  carbon dioxide, methane, ammonia, ozone, carbon monoxide
  glucose, starch, cellulose, lactose, glycogen
  protein, lipid, carbohydrate, vitamin, nucleic acid
  amino acid, fatty acid, nucleotide, steroid, alkaloid
  enzyme, hormone, antibody, pigment, toxin
  electron, proton, neutron, photon, neutrino, muon
  gravitational, magnetic, thermal, acoustic, kinetic
  infrared, ultraviolet, microwave, ultrasound
  fusion, fission, combustion, evaporation, condensation
  reflection, refraction, diffraction, emission
  photosynthesis, respiration, fermentation, digestion, excretion
  oxidation, hydrolysis, distillation, electrolysis, filtration
  marble, granite, limestone, sandstone, basalt, brick
  igneous, sedimentary, metamorphic, meteoric
  volcanic, glacial, alluvial, tidal, karstic
  earthquake, drought, tsunami, landslide, hurricane
  coal, petroleum, natural gas, peat, charcoal
  red dwarf, white dwarf, red giant, neutron star, subgiant, brown dwarf
  comet, asteroid, nebula, quasar, pulsar
  triangle, hexagon, pentagon, rectangle, ellipse
  spherical, cylindrical, conical, rectangular, hexagonal
  polynomial, integer, logarithm, tensor
  liver, kidney, lung, stomach, pancreas, spleen, thyroid
  muscle, bone, artery, gland
  retina, cornea, eardrum, larynx, cerebellum, spinal cord
  skull, pelvis, rib, jaw
  beak, claw, tusk, feather
  tuberculosis, malaria, cholera, smallpox, pneumonia, typhus, rabies
  cancer, diabetes, epilepsy, asthma, arthritis
  bacteria, viruses, fungi, algae, protozoa
  bacterial, viral, fungal, autoimmune
  mammal, bird, reptile, amphibian, insect, crustacean, mollusc
  moth, beetle, spider, wasp, snail, grasshopper
  snake, lizard, frog, turtle, crocodile, salamander
  rodent, primate, marsupial, ungulate, cetacean
  horse, camel, elephant, goat, donkey
  carnivorous, herbivorous, omnivorous, parasitic
  orchid, fern, cactus, conifer, legume
  wheat, rice, maize, barley, cotton, sugarcane, tobacco
  silk, wool, linen, leather
  forest, desert, grassland, wetland
  tropical, temperate, polar, alpine
  communist, fascist, monarchist, anarchist, liberal
  socialism, capitalism, feudalism, fascism, anarchism
  infantry, cavalry, artillery, militia
  battleship, cruiser, destroyer, frigate, submarine, aircraft carrier
  bomber, airliner, helicopter, glider, airship
  rifle, pistol, cannon, machine gun
  sword, spear, axe, dagger, crossbow
  monastery, fortress, palace, prison, lighthouse, mausoleum
  mosque, synagogue, cathedral, pagoda
  canal, tunnel, dam, aqueduct
  jazz, blues, reggae, punk, disco, hip hop, heavy metal
  piano, violin, cello, guitar, trumpet, flute, saxophone
  guitarist, drummer, bassist, pianist, violinist, saxophonist
  opera, ballet, symphony, concerto, oratorio
  comedy, horror, documentary, science fiction, thriller
  fresco, mosaic, tapestry, engraving
  microscope, telescope, spectrometer, thermometer, interferometer
  transistor, capacitor, diode, resistor
  regression, clustering, compression, encryption, simulation
  nocturnal, migratory, venomous, flightless, sedentary
  arboreal, aquatic, subterranean, airborne
  aerospace, automotive, pharmaceutical, textile, telecommunications`;

const ofPeople = `
  physics, chemistry, biology, astronomy, geology, economics
  mechanics, optics, thermodynamics, electromagnetism, acoustics
  psychology, sociology, linguistics, anthropology, archaeology
  ethics, metaphysics, epistemology, aesthetics, rhetoric
  theology, medicine, mathematics, engineering, journalism
  anatomy, genetics, botany, ecology, pharmacology
  goalkeeper, midfielder, striker, full-back
  basketball, baseball, ice hockey, volleyball, cricket, handball, rugby
  tennis, golf, chess, boxing, fencing, wrestling, cycling
  bribery, espionage, treason, heresy, piracy
  quarterback, linebacker, running back, wide receiver, cornerback
  pitcher, catcher, outfielder, shortstop
  brother, uncle, nephew, cousin, grandson
  aunt, niece, granddaughter, stepmother
  actor, singer, novelist, painter, architect, photographer
  actress, dancer, poet, sculptor, playwright, composer
  politician, lawyer, journalist, banker, diplomat, engineer
  physicist, chemist, mathematician, astronomer, biologist, geologist, physician
  philosopher, historian, economist, linguist, psychologist, archaeologist
  footballer, cricketer, boxer, cyclist, swimmer, wrestler, gymnast
  bishop, abbot, missionary, hermit`;

const spare = `
  January, February, March, April, June, July, August, September, October, November, December
  gold, silver, bronze, platinum
  algebra, geometry, calculus, number theory, topology
  monarchy, dictatorship, oligarchy, theocracy, confederation
  northeastern, northwestern, southeastern, southwestern
  northeast, northwest, southeast, southwest
  northernmost, southernmost, easternmost, westernmost
  northern, southern, eastern, western
  north, south, east, west
  lake, glacier, volcano, canyon, waterfall, plateau
  island, peninsula, isthmus, oasis, estuary
  airline, brewery, retailer, insurer, publisher
  newspaper, radio station, television channel, record label
  weekly, monthly, quarterly, biennial
  yellow, blue, green, purple, brown`;

export const terms: QuizRules['terms'] = { telling, ofPeople, spare };
