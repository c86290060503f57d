import type { QuizRules } from '../../quizRules';

const telling = `
  copper, iron, tin, zinc, nickel, titanium
  gold, silver, bronze, platinum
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
  gravity, friction, magnetism, inertia, buoyancy
  gravitational, magnetic, thermal, acoustic, kinetic
  temperature, density, velocity, viscosity, voltage, acidity
  wavelength, amplitude, polarization, luminosity, conductivity
  infrared, ultraviolet, microwave, ultrasound
  fusion, fission, combustion, evaporation, condensation
  reflection, refraction, diffraction, absorption, emission
  photosynthesis, respiration, fermentation, digestion, excretion
  oxidation, hydrolysis, distillation, electrolysis, filtration
  marble, granite, limestone, sandstone, basalt, brick
  igneous, sedimentary, metamorphic, meteoric
  crust, mantle, stratosphere, troposphere
  volcanic, glacial, alluvial, tidal, karstic
  earthquake, drought, tsunami, landslide, hurricane
  coal, petroleum, natural gas, peat, charcoal
  spiral, elliptical, lenticular, irregular
  red dwarf, white dwarf, red giant, neutron star, subgiant, brown dwarf
  comet, asteroid, nebula, quasar, pulsar
  triangle, hexagon, pentagon, rectangle, ellipse
  spherical, cylindrical, conical, rectangular, hexagonal
  multiplication, subtraction, exponentiation, differentiation
  polynomial, matrix, integer, logarithm, tensor
  algebra, geometry, calculus, number theory, topology, statistics
  physics, chemistry, biology, astronomy, geology, economics
  mechanics, optics, thermodynamics, electromagnetism, acoustics
  psychology, sociology, linguistics, anthropology, archaeology
  ethics, metaphysics, epistemology, aesthetics, rhetoric
  theology, medicine, mathematics, engineering, journalism
  anatomy, genetics, botany, ecology, pharmacology
  liver, kidney, lung, stomach, pancreas, spleen, thyroid
  muscle, nerve, bone, artery, gland
  retina, cornea, eardrum, larynx, cerebellum, spinal cord
  skull, pelvis, spine, rib, jaw
  beak, tail, claw, tusk, fin, feather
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
  forest, desert, grassland, wetland, cave
  tropical, temperate, polar, alpine
  monarchy, dictatorship, oligarchy, theocracy, confederation
  communist, fascist, monarchist, anarchist, liberal
  socialism, capitalism, feudalism, fascism, anarchism
  legislative, judicial, diplomatic, ceremonial, ecclesiastical
  inflation, unemployment, taxation, emigration, rationing
  infantry, cavalry, artillery, militia
  battleship, cruiser, destroyer, frigate, submarine, aircraft carrier
  bomber, airliner, helicopter, glider, airship
  rifle, pistol, cannon, machine gun, mortar
  sword, spear, axe, dagger, crossbow
  monastery, fortress, palace, prison, lighthouse, mausoleum
  mosque, synagogue, cathedral, pagoda
  canal, tunnel, dam, aqueduct, pipeline
  jazz, blues, reggae, punk, disco, hip hop, heavy metal
  piano, violin, cello, guitar, trumpet, flute, saxophone
  guitarist, drummer, bassist, pianist, violinist, saxophonist
  opera, ballet, symphony, concerto, oratorio
  comedy, horror, documentary, science fiction, thriller
  fresco, mosaic, tapestry, engraving, sculpture
  goalkeeper, midfielder, striker, full-back
  basketball, baseball, ice hockey, volleyball, cricket, handball, rugby
  tennis, golf, chess, boxing, fencing, wrestling, cycling
  perception, memory, imagination, motivation, intuition
  microscope, telescope, spectrometer, thermometer, interferometer
  transistor, capacitor, diode, resistor, transformer
  regression, clustering, compression, encryption, simulation
  bribery, espionage, treason, heresy, piracy
  nocturnal, migratory, venomous, flightless, sedentary
  arboreal, aquatic, subterranean, airborne
  quarterback, linebacker, running back, wide receiver, cornerback
  pitcher, catcher, outfielder, shortstop
  brother, uncle, nephew, cousin, grandson
  aunt, niece, granddaughter, stepmother
  northeastern, northwestern, southeastern, southwestern
  northeast, northwest, southeast, southwest
  northernmost, southernmost, easternmost, westernmost
  northern, southern, eastern, western`;

const plain = `
  north, south, east, west
  actor, singer, novelist, painter, architect, photographer
  actress, dancer, poet, sculptor, playwright, composer
  politician, lawyer, journalist, banker, diplomat, engineer
  physicist, chemist, mathematician, astronomer, biologist, geologist, physician
  philosopher, historian, economist, linguist, psychologist, archaeologist
  footballer, cricketer, boxer, cyclist, swimmer, wrestler, gymnast
  bishop, abbot, cardinal, missionary, hermit
  morning, afternoon, evening, night
  summer, winter, autumn, spring
  agricultural, industrial, residential, naval, monastic
  economic, religious, territorial, dynastic, linguistic
  aerospace, automotive, pharmaceutical, textile, telecommunications
  lake, glacier, volcano, canyon, waterfall, plateau
  island, peninsula, isthmus, oasis, estuary
  airline, brewery, retailer, insurer, publisher
  newspaper, radio station, television channel, record label
  weekly, monthly, quarterly, biennial
  yellow, blue, green, purple, brown`;

const spare = `
  January, February, March, April, June, July, August, September, October, November, December`;

export const terms: QuizRules['terms'] = { telling, plain, spare };
