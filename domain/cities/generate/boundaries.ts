/**
 * GeoNames has no city limits, and files many districts as towns. These tables say where its division
 * codes can stand in for the limits.
 */

const atDepth = (depth: number, countryCodes: string): [string, number][] =>
  countryCodes.split(' ').map((countryCode) => [countryCode, depth]);

/** How many division codes a place shares with the large city around it when it is part of that city. */
export const MUNICIPAL_DEPTH = new Map([
  ...atDepth(1, 'AE AM AU AZ BY CD CI CU EG IE IQ IR JO KE KG KH KZ MM NZ PK QA SA SN UZ VN'),
  ...atDepth(2, 'AR BD BG BR CN CO CZ DK EC EE GB GH HR ID IN IS JP LT LV MX MY NL NO PA PE PT RO RS SE'),
  ...atDepth(2, 'SI TW UY ZA'),
  ...atDepth(3, 'AT CA CH CL ES FI GR IT PH PL SK US'),
  ...atDepth(4, 'BE DE FR'),
]);

export interface Limits {
  /** Divisions that lie wholly inside the city, unless `km` cuts them short. */
  divisions?: string[];
  km?: number;
  /** Districts that only their names tell from the towns next door. */
  named?: string[];
}

/** By a division that holds the city, and its name. Empty limits keep a town that would pass for a district. */
export const KNOWN_LIMITS: Record<string, Limits> = {
  'AR Buenos Aires': { divisions: ['AR.07'] },
  'AU Adelaide': { divisions: ['AU.05'], km: 32 },
  'AU Brisbane': { divisions: ['AU.04'], km: 20, named: ['Mango Hill', 'Narangba'] },
  'AU Canberra': { divisions: ['AU.01'] },
  'AU Melbourne': { divisions: ['AU.07'], km: 45 },
  'AU Perth': { divisions: ['AU.08'], km: 35 },
  'AU Sydney': { divisions: ['AU.02'], km: 45 },
  'BE Brussels': { divisions: ['BE.BRU'] },
  'CA Ottawa': { named: ['Bells Corners', 'Fallingbrook', 'Queenswood Heights'] },
  'CA Sainte-Catherine': {},
  'CA Toronto': { named: ['Etobicoke', 'Willowdale'] },
  'CA Vancouver': { named: ['West End'] },
  'CI Abidjan': { divisions: ['CI.93'], km: 15 },
  'CL Santiago': { divisions: ['CL.12.131'] },
  'DE Berlin': { divisions: ['DE.16'] },
  'DE Hamburg': { divisions: ['DE.04'] },
  'DZ Algiers': { divisions: ['DZ.01'], km: 15 },
  'GB London': { divisions: ['GB.ENG.GLA'] },
  'GN Conakry': { divisions: ['GN.04'] },
  'GR Athens': { divisions: ['GR.ESYE31'], km: 8 },
  'HK Hong Kong': { divisions: ['HK'] },
  'HU Budapest': { divisions: ['HU.05'] },
  'ID Jakarta': { divisions: ['ID.04'] },
  'IN Amarnāth': {},
  'IN Chennai': { named: ['Alandur', 'Ambattūr', 'Saint Thomas Mount', 'Tiruvottiyūr'] },
  'IN Cochin': { named: ['Kanayannur'] },
  'IN Delhi': { divisions: ['IN.07'] },
  'IN Gadag-Betageri': { named: ['Gadag'] },
  'IN Hyderābād': { divisions: ['IN.40'], km: 21 },
  'IN Mumbai': { divisions: ['IN.16.518', 'IN.16.519'] },
  'IN Navi Mumbai': { named: ['Airoli', 'Artist Village'] },
  'IN Ramagundam': { named: ['Rāmgundam'] },
  'IN Visakhapatnam': { named: ['Gajuwaka'] },
  'IR Hamadān': { named: ['Āzādshahr', 'Pasragad Branch'] },
  'IR Kermanshah': { named: ['Kahrīz'] },
  'IR Khomeynī Shahr': {},
  'JM Kingston': { divisions: ['JM.08', 'JM.17'] },
  'JP Hitachi-Naka': { named: ['Katsuta'] },
  'JP Tokyo': { divisions: ['JP.40'], km: 11 },
  'JP Wakayama': { named: ['Minato'] },
  'JP.19 Yamato': { named: ['Minamirinkan'] },
  'KR Seoul': { divisions: ['KR.11'] },
  'LY Zawiya': { named: ['Az Zāwīyah'] },
  'MC Monaco': { divisions: ['MC'] },
  'MK Skopje': { divisions: ['MK.F6'] },
  'MO Macau': { divisions: ['MO'] },
  'MX Mexico City': { divisions: ['MX.09'] },
  'NG Lagos': { named: ['Ikeja'] },
  'NZ Auckland': { divisions: ['NZ.E7'], km: 32 },
  'OM Muscat': { named: ['Bawshar'] },
  'PE Lima': { divisions: ['PE.LMA', 'PE.15.1501'] },
  'PH Angeles City': { named: ['Santol'] },
  'PH Bacolod City': { named: ['Mansilingan'] },
  'PH Butuan': { named: ['Libertad'] },
  'PH Tacloban': { named: ['Panalanoy'] },
  'RU Moscow': { divisions: ['RU.48'], km: 30 },
  'RU Saint Petersburg': { divisions: ['RU.66'], km: 21 },
  'SA Medina': { named: ['Sulţānah'] },
  'SG Singapore': { divisions: ['SG'] },
  'SN Thiès': { named: ['Thiès Nones'] },
  'TH Bangkok': { divisions: ['TH.40'] },
  'TR Ankara': { divisions: ['TR.68'], km: 20 },
  'TR Antalya': { named: ['Muratpaşa'] },
  'TR Denizli': { named: ['Merkezefendi'] },
  'TR Istanbul': { divisions: ['TR.34'], km: 40 },
  'TW Tainan': { named: ['Yongkang'] },
  'US Baltimore': { divisions: ['US.MD.510'] },
  'US Chattanooga': { named: ['East Chattanooga'] },
  'US Cleveland': { named: ['Collinwood'] },
  'US Houston': { named: ['Alief'] },
  'US Lexington': { divisions: ['US.KY.067'] },
  'US Miami': { named: ['Allapattah', 'Coconut Grove', 'Flagami'] },
  'US Nashville': { named: ['Hermitage'] },
  'US New York City': { divisions: ['US.NY.005', 'US.NY.047', 'US.NY.061', 'US.NY.081', 'US.NY.085'] },
  'US Philadelphia': { divisions: ['US.PA.101'] },
  'US Phoenix': { named: ['Ahwatukee Foothills', 'Alhambra', 'Deer Valley', 'Laveen', 'Maryvale'] },
  'US Portland': { named: ['North Portland'] },
  'US San Francisco': { divisions: ['US.CA.075'] },
  'US Tempe': { named: ['Tempe Junction'] },
  'US Washington': { divisions: ['US.DC'] },
  'US.CA Coronado': {},
  'US.IL Lincolnwood': {},
  'US.IL Montgomery': {},
  'US.IL North Aurora': {},
  'US.IL Peoria': { named: ['North Peoria'] },
  'US.IL South Elgin': {},
  'US.IL Worth': {},
  'US.KY Ashland': { named: ['Ironville', 'Meads'] },
  'VE Barinas': { named: ['Alto Barinas'] },
  'ZA Johannesburg': { divisions: ['ZA.06.JHB'] },
};
