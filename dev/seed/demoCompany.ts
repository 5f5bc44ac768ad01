import { readFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';

import { parseAmount } from '@/domain/numberInput';
import type { Company, Customer, Device, PosClass, Product, Route, User } from '@/domain/types';

import { DEV_HARDWARE_ID, DEV_LOGINS } from '../logins';
import {
  buildCompany,
  buildCustomer,
  buildDevice,
  buildPosClass,
  buildProduct,
  buildUser,
} from './factories';
import type { SeededRandom } from './random';

export const DEMO_COMPANY_ID = 'demo-company';

export const DEMO_SUPERVISOR = buildUser({
  id: 'demo-supervisor',
  companyId: DEMO_COMPANY_ID,
  role: 'supervisor',
  name: 'Supervisor 1',
  email: DEV_LOGINS.supervisor,
});

export interface DemoCompany {
  companies: Company[];
  users: User[];
  devices: Device[];
  posClasses: PosClass[];
  products: Product[];
  customers: Customer[];
  routes: Route[];
}

/** A customer belongs to the first class whose pattern matches its name. */
const POS_CLASSES = [
  { name: 'Supermarket', discountPct: 12, creditLimit: 1_500_000, namePattern: /market/i },
  { name: 'Café', discountPct: 5, creditLimit: 300_000, namePattern: /Café|Coffee/ },
  { name: 'Kiosk', discountPct: 0, creditLimit: 150_000, namePattern: /Kiosk/ },
  { name: 'Grocery', discountPct: 10, creditLimit: 500_000, namePattern: /./ },
];

const DISTRICTS = [
  {
    name: 'North Market',
    lat: 21.61,
    lng: 39.15,
    streets: ['Market Street', 'Harbour Road', 'Garden Lane'],
    customerNames: [
      'Oasis Supermarket',
      'Corner Kiosk',
      'Palm Grocery',
      'Station Café',
      'Green Basket',
      'بقالة النور',
      'Sunrise Stores',
    ],
  },
  {
    name: 'Old Town',
    lat: 21.485,
    lng: 39.19,
    streets: ['Gate Street', 'Spice Alley', 'Well Square'],
    customerNames: [
      'Old Gate Grocery',
      'Lantern Café',
      'Heritage Supermarket',
      'Souk Kiosk',
      'أمانة للمواد الغذائية',
      'Coral Stores',
      'Clock Tower Kiosk',
    ],
  },
  {
    name: 'Airport Road',
    lat: 21.66,
    lng: 39.19,
    streets: ['Airport Road', 'Cargo Avenue', 'Falcon Street'],
    customerNames: [
      'Skyway Supermarket',
      'Terminal Coffee',
      'Falcon Grocery',
      'Fuel Stop Kiosk',
      'Compass Stores',
      'Runway Café',
      'Daily Fresh',
    ],
  },
  {
    name: 'Corniche',
    lat: 21.57,
    lng: 39.13,
    streets: ['Corniche Drive', 'Marina Walk', 'Pearl Street'],
    customerNames: [
      'Marina Supermarket',
      'Sea Breeze Café',
      'Pearl Grocery',
      'Pier Kiosk',
      'Lighthouse Stores',
      'Sunset Coffee',
      'Anchor Grocery',
    ],
  },
  {
    name: 'University',
    lat: 21.5,
    lng: 39.24,
    streets: ['College Road', 'Library Street', 'Stadium Way'],
    customerNames: [
      'Campus Supermarket',
      'Study Café',
      'Stadium Kiosk',
      'Cedar Grocery',
      'تموينات السلام',
      'Family Basket',
    ],
  },
  {
    name: 'Industrial Area',
    lat: 21.42,
    lng: 39.23,
    streets: ['Depot Road', 'Mill Street', 'Workshop Lane'],
    customerNames: [
      'Value Hypermarket',
      'Depot Kiosk',
      'Mill Grocery',
      'Shift Café',
      'Crescent Stores',
      'Southgate Grocery',
    ],
  },
];

export function buildDemoCompany(random: SeededRandom): DemoCompany {
  const companyId = DEMO_COMPANY_ID;
  const company = buildCompany({
    id: companyId,
    address: '7 Depot Road, Jeddah',
    phone: '+966 12 555 0100',
    taxNumber: '300000000000003',
    invoiceFooter: 'Thank you for your business. Payment is due within 30 days.',
    tracksVanStock: true,
  });
  const admin = buildUser({ companyId, role: 'admin', name: 'Admin 1', email: DEV_LOGINS.admin });
  const delegates = [DEV_LOGINS.delegate, 'delegate2@example.com', 'delegate3@example.com'].map(
    (email, index) =>
      buildUser({
        companyId,
        role: 'delegate',
        name: `Delegate ${index + 1}`,
        email,
        supervisorId: DEMO_SUPERVISOR.id,
      }),
  );
  const devices = delegates.map((delegate, index) =>
    buildDevice({
      companyId,
      delegateId: delegate.id,
      label: `VAN0${index + 1}`,
      deviceId: index === 0 ? DEV_HARDWARE_ID : `a1b2c3d4e5f6000${index + 1}`,
    }),
  );
  const posClasses = POS_CLASSES.map(({ name, discountPct }, index) =>
    buildPosClass({ id: getPosClassId(index), companyId, name, discountPct }),
  );

  const customers: Customer[] = [];
  const routes = DISTRICTS.map((district, index): Route => {
    const stops = district.customerNames.map((name, stopIndex) => {
      const customer = buildDemoCustomer(random, district, name, customers.length + 1);
      customers.push(customer);
      return { customerId: customer.id, order: stopIndex + 1 };
    });
    return {
      id: `demo-route-${index}`,
      companyId,
      name: district.name,
      stops,
      distanceM: null,
      durationS: null,
    };
  });

  return {
    companies: [company],
    users: [admin, DEMO_SUPERVISOR, ...delegates],
    devices,
    posClasses,
    products: readProducts(),
    customers,
    routes,
  };
}

/** Vans carry no household goods, so that the catalogue also has products without stock. */
export function isStandardVanProduct({ sku, active }: Product): boolean {
  return active && !sku.startsWith('HOM-');
}

function getPosClassId(index: number): string {
  return `demo-pos-class-${index}`;
}

function buildDemoCustomer(
  random: SeededRandom,
  district: (typeof DISTRICTS)[number],
  name: string,
  customerNumber: number,
): Customer {
  const posClassIndex = POS_CLASSES.findIndex(({ namePattern }) => namePattern.test(name));
  const addOffset = (degrees: number): number =>
    Number((degrees + random.getInteger(-180, 180) / 10_000).toFixed(4));
  const serial = String(customerNumber).padStart(2, '0');
  return buildCustomer({
    companyId: DEMO_COMPANY_ID,
    name,
    code: `C0${serial}`,
    posClassId: getPosClassId(posClassIndex),
    creditLimit: POS_CLASSES[posClassIndex]?.creditLimit ?? null,
    address: `${random.getInteger(1, 90)} ${random.pickItem(district.streets)}`,
    lat: addOffset(district.lat),
    lng: addOffset(district.lng),
    phone: `+966 12 555 01${serial}`,
    taxNumber: posClassIndex === 0 ? `3100000000${serial}003` : null,
  });
}

function readProducts(): Product[] {
  const csv = readFileSync(path.join(__dirname, 'products.csv'), 'utf8');
  const rows = Papa.parse<Record<'sku' | 'name' | 'unit' | 'price', string>>(csv, {
    header: true,
    skipEmptyLines: true,
  }).data;
  return rows.map(({ price, ...fields }, index) =>
    buildProduct({
      ...fields,
      companyId: DEMO_COMPANY_ID,
      unitPrice: parseAmount(price) ?? 0,
      barcode: createBarcode(index + 1),
    }),
  );
}

/** Returns an EAN-13 code with prefix 200, which is reserved for use within a company. */
function createBarcode(serial: number): string {
  const digits = `200${String(serial).padStart(9, '0')}`;
  const weightedSum = Array.from(digits).reduce(
    (sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3),
    0,
  );
  return digits + ((10 - (weightedSum % 10)) % 10);
}
