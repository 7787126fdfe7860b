import type { AdCategory, Currency } from '@super-delivery/domain';

import { TEST_LOGINS } from '../testLogins';

export const SAMPLE_POSTERS = {
  customer: TEST_LOGINS.customer,
  seller: TEST_LOGINS.seller,
  kosal: { id: 'poster-kosal', name: 'Kosal Phan' },
  sreyneang: { id: 'poster-sreyneang', name: 'ស្រីនាង ហេង' },
  mekong: { id: 'poster-mekong', name: 'Mekong Homes' },
  piseth: { id: 'poster-piseth', name: 'Piseth Ouk' },
};

export const SAMPLE_AREAS = {
  bkk: { lat: 11.551, lng: 104.924, areaText: 'BKK 1, Phnom Penh' },
  toulKork: { lat: 11.579, lng: 104.899, areaText: 'Toul Kork, Phnom Penh' },
  senSok: { lat: 11.591, lng: 104.875, areaText: 'Sen Sok, Phnom Penh' },
  daunPenh: { lat: 11.571, lng: 104.925, areaText: 'Daun Penh, Phnom Penh' },
  market: { lat: 11.54, lng: 104.915, areaText: 'Toul Tom Poung, Phnom Penh' },
  takhmao: { lat: 11.478, lng: 104.951, areaText: 'Ta Khmau, Kandal' },
  siemReap: { lat: 13.362, lng: 103.86, areaText: 'Wat Bo, Siem Reap' },
  kampot: { lat: 10.61, lng: 104.181, areaText: 'Kampot' },
};

/** A photo is an emoji and, optionally, the data directory's file that replaces it. */
export type SampleAd = [
  id: string,
  category: AdCategory,
  title: string,
  price: number | null,
  currency: Currency,
  poster: keyof typeof SAMPLE_POSTERS,
  area: keyof typeof SAMPLE_AREAS,
  photos: [emoji: string, dataFile?: string][],
  description: string,
];

/** Newest first. */
// prettier-ignore
export const SAMPLE_ADS: SampleAd[] = [
  ['scooter', 'cars', 'Honda Scoopy, one owner', 1150, 'USD', 'seller', 'toulKork', [['🛵', 'ads-vehicles/red-scooter'], ['🔑'], ['⛑']], '2021 model, 14,000 km, serviced at the dealer every three months. New tyres and battery. Comes with the registration card, two keys and a helmet.'],
  ['flat', 'property', '1-bedroom flat to rent', 420, 'USD', 'mekong', 'bkk', [['🏢', 'ads-property/apartment-with-yellow-sofa'], ['🍽', 'ads-property/studio-dining-corner']], 'Per month. Furnished, 55 m², fourth floor with a lift and a balcony. Includes internet and weekly cleaning.'],
  ['sofa', 'furniture', 'Leather sofa, 3 seats', 260, 'USD', 'seller', 'senSok', [['🛋', 'ads-furniture/tan-leather-sofa']], 'Real leather, 2.1 m wide, no tears. Buyer collects.'],
  ['jacket', 'clothes', 'Denim jacket, size M', 40_000, 'KHR', 'sreyneang', 'daunPenh', [['🧥', 'ads-clothes/denim-jacket']], 'អាវខូវប៊យ ពាក់បានតែពីរដង។ Worn twice.'],
  ['laptop', 'items', 'Laptop 14", 16 GB memory', 780, 'USD', 'customer', 'bkk', [['💻', 'ads-items/laptop']], '512 GB storage, battery at 91%. With the charger and the box.'],
  ['espresso', 'appliances', 'Espresso machine for a cafe', 540, 'USD', 'kosal', 'market', [['☕', 'ads-appliances/espresso-machine']], 'Descaled every month. Selling because we upgraded. Try it before you buy.'],
  ['cook', 'jobs', 'ត្រូវការចុងភៅ ២ នាក់', null, 'USD', 'sreyneang', 'daunPenh', [['🍳', 'ads-jobs-services/restaurant-kitchen']], 'ភោជនីយដ្ឋានមាត់ទន្លេ មានអាហារ ២ ពេល និងឈប់សម្រាកមួយថ្ងៃក្នុងមួយសប្ដាហ៍។ Two cooks wanted.'],
  ['bicycle', 'items', 'Road bicycle, 54 cm frame', 230, 'USD', 'seller', 'market', [['🚲', 'ads-items/black-road-bicycle']], 'Aluminium frame, 16 gears, new brake pads. Fits riders from 168 to 178 cm.'],
  ['moving', 'services', 'House moving with a truck', 35, 'USD', 'piseth', 'senSok', [['🚚', 'ads-jobs-services/house-moving']], 'Per trip within the city, with two movers. សេវារើផ្ទះ។'],
  ['sedan', 'cars', 'White sedan 2017, full option', 18_500, 'USD', 'kosal', 'toulKork', [['🚗', 'ads-vehicles/white-sedan']], 'Road tax paid, original paint, no accidents. ឡានស្អាត ពន្ធរួច។'],
  ['washer', 'appliances', 'ម៉ាស៊ីនបោកខោអាវ 9 kg', 720_000, 'KHR', 'sreyneang', 'takhmao', [['🧺', 'ads-appliances/front-load-washing-machine']], 'នៅធានា ៦ ខែទៀត។ Washing machine with six months of warranty left.'],
  ['armchair', 'furniture', 'Blue velvet armchair', 65, 'USD', 'customer', 'bkk', [['💺', 'ads-furniture/blue-armchair']], 'From a home without pets or smoke.'],
  ['villa', 'property', 'Garden villa with a pool', 285_000, 'USD', 'mekong', 'siemReap', [['🏡', 'ads-property/garden-villa-with-pool']], 'Four bedrooms on 600 m² with a hard title, five minutes from the Old Market.'],
  ['boots', 'clothes', 'Leather ankle boots, size 38', 22, 'USD', 'seller', 'market', [['👢', 'ads-clothes/tan-ankle-boots']], 'Too small for me. Never worn outside.'],
  ['accountant', 'jobs', 'Junior accountant, full time', 450, 'USD', 'mekong', 'daunPenh', [['💼', 'ads-jobs-services/modern-office']], 'Per month, Monday to Friday. Khmer and English, and one year with tax returns.'],
  ['tablet', 'items', 'Tablet 11" with a stylus', 310, 'USD', 'piseth', 'toulKork', [['📱', 'ads-items/tablet-with-stylus']], '128 GB, always in a case, no scratches.'],
  ['barber', 'services', 'កាត់សក់ដល់ផ្ទះ', 16_000, 'KHR', 'piseth', 'market', [['💈', 'ads-jobs-services/barber-haircut']], 'សម្រាប់បុរស និងកុមារ។ Haircuts at your home.'],
  ['motorcycle', 'cars', 'Classic motorcycle 400 cc', 3200, 'USD', 'piseth', 'kampot', [['🏍', 'ads-vehicles/black-classic-motorcycle']], 'Rebuilt last year, with a plate and papers.'],
  ['desk', 'furniture', 'Wooden desk and chair', 85, 'USD', 'seller', 'market', [['🪑', 'ads-furniture/wooden-desk-and-chair']], 'Solid wood, 120 × 60 cm.'],
  ['vacuum', 'appliances', 'Robot vacuum cleaner', 95, 'USD', 'kosal', 'senSok', [['🧹', 'ads-appliances/robot-vacuum']], 'Sweeps and mops. Two spare filters.'],
  ['condo', 'property', 'Condo on the 21st floor', 96_000, 'USD', 'mekong', 'toulKork', [['🏙', 'ads-property/condo-tower-at-dusk'], ['🛋', 'ads-property/condo-living-room']], 'Two bedrooms, 68 m², strata title. Pool, gym and parking.'],
  ['shirt', 'clothes', 'Linen shirt, size L', 28_000, 'KHR', 'kosal', 'bkk', [['👔', 'ads-clothes/blue-linen-shirt']], 'New with its tag.'],
  ['tutor', 'services', 'Khmer lessons for beginners', 8, 'USD', 'sreyneang', 'bkk', [], 'Per hour, at a cafe or online. The first lesson is free.'],
  ['suv', 'cars', '7-seat SUV, diesel, 2019', 34_000, 'USD', 'kosal', 'senSok', [['🚙', 'ads-vehicles/dark-suv']], '62,000 km with a full service history.'],
  ['kettle', 'appliances', 'Glass electric kettle', 7.5, 'USD', 'customer', 'bkk', [['🫖', 'ads-appliances/glass-electric-kettle']], '1.7 litres.'],
  ['guitar', 'items', 'Acoustic guitar with a bag', 60, 'USD', 'piseth', 'daunPenh', [['🎸']], 'Good for a beginner. New strings.'],
  ['barista', 'jobs', 'Barista, morning shift', 1_000_000, 'KHR', 'kosal', 'market', [], 'Per month, 06:00 to 13:00. We train you.'],
  ['bomber', 'clothes', 'Bomber jacket, size S', 15, 'USD', 'seller', 'market', [['🧥', 'ads-clothes/rust-bomber-jacket']], 'Light enough for the moto in December.'],
  ['land', 'property', 'ដីលក់ 10 × 20 ម៉ែត្រ', 24_000, 'USD', 'sreyneang', 'takhmao', [['🌴']], 'ប្លង់រឹង ជាប់ផ្លូវបេតុង មានទឹកភ្លើង។ Land with a hard title.'],
  ['hatchback', 'cars', 'Yellow hatchback, easy to park', 7900, 'USD', 'piseth', 'bkk', [['🚕', 'ads-vehicles/yellow-hatchback']], 'Automatic, cold air conditioning, 5 litres per 100 km.'],
  ['aircon', 'services', 'Air conditioner cleaning', 40_000, 'KHR', 'piseth', 'toulKork', [['❄']], 'Per unit, same day. លាងម៉ាស៊ីនត្រជាក់។'],
  ['books', 'items', 'Box of English novels', 0, 'USD', 'seller', 'market', [['📚']], 'About thirty paperbacks for whoever collects them.'],
  ['bed', 'furniture', 'គ្រែឈើ 1.6 × 2 ម៉ែត្រ', 600_000, 'KHR', 'sreyneang', 'senSok', [['🛏']], 'ថែមពូកមួយ។ Wooden bed with a mattress.'],
  ['guide', 'jobs', 'Tour guide, French speaking', null, 'USD', 'mekong', 'siemReap', [['🧭']], 'Licensed guides for the high season.'],
  ['television', 'appliances', 'Smart TV, 50 inches', 190, 'USD', 'kosal', 'daunPenh', [['📺']], 'With the wall mount and the remote.'],
  ['dress', 'clothes', 'ឈុតប្រពៃណីខ្មែរ សម្រាប់ពិធីការ', 180_000, 'KHR', 'sreyneang', 'daunPenh', [['👗']], 'សូត្រត្បាញដៃ ទំហំ M។ Hand-woven silk wedding outfit.'],
  ['camera', 'items', 'Mirrorless camera, two lenses', 520, 'USD', 'kosal', 'siemReap', [['📷']], '24 megapixels, under 9,000 shots.'],
  ['shophouse', 'property', 'Shophouse to rent near the river', 650, 'USD', 'mekong', 'kampot', [['🏠']], 'Per month. 4 × 16 m on two floors.'],
  ['shelves', 'furniture', 'Metal shop shelves, set of 4', 70, 'USD', 'piseth', 'takhmao', [], 'Each is 180 cm tall and holds 150 kg.'],
  ['photographer', 'services', 'Wedding photographer', 250, 'USD', 'kosal', 'toulKork', [['💒']], 'A full day, with 300 edited photos within two weeks.'],
];

export const SOLD_SAMPLE_IDS = ['sofa', 'kettle'];

type Poster = keyof typeof SAMPLE_POSTERS;

export interface SampleConversation {
  adId: string;
  buyer: Poster;
  /** The buyer speaks first, and the two sides alternate. */
  texts: string[];
  hoursAgo: number;
  isLastMessageRead: boolean;
}

export const SAMPLE_CONVERSATIONS: SampleConversation[] = [
  {
    adId: 'scooter',
    buyer: 'customer',
    texts: [
      'Hello! Is the Scoopy still available?',
      'Yes, it is. You are welcome to try it.',
      'Would you take $1,050?',
      'I can do $1,100 with the helmet.',
      'Deal. When can we meet?',
      'Tomorrow at 17:30, in front of TK Avenue?',
    ],
    hoursAgo: 0.1,
    isLastMessageRead: false,
  },
  {
    adId: 'laptop',
    buyer: 'sreyneang',
    texts: ['សួស្ដីបង កុំព្យូទ័រនេះនៅមានទេ?', 'ចាស នៅមាន។', 'តម្លៃអាចចុះបានទៀតទេ?'],
    hoursAgo: 2,
    isLastMessageRead: false,
  },
  {
    adId: 'sofa',
    buyer: 'customer',
    texts: [
      'Could you deliver it to BKK 1?',
      'Sorry, someone just bought it.',
      'No problem, thanks!',
    ],
    hoursAgo: 1.5,
    isLastMessageRead: true,
  },
  {
    adId: 'kettle',
    buyer: 'seller',
    texts: ['I can pick it up after work today.', 'Perfect, see you at six.'],
    hoursAgo: 50,
    isLastMessageRead: true,
  },
];
