import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import type { ComponentType } from 'react';
import type { IconName } from '@/components/ui/Icon';
import { AmenitiesForm } from './AmenitiesForm';
import { ContactForm } from './ContactForm';
import { DetailsForm } from './DetailsForm';
import { HoursForm } from './HoursForm';
import { LocationForm } from './LocationForm';
import { TypeForm } from './TypeForm';

interface SectionDefinition {
  title: string;
  icon: IconName;
  Form: ComponentType<{ rink: Rink }>;
}

export const RINK_EDIT_SECTIONS = {
  details: { title: 'Name and address', icon: 'business-outline', Form: DetailsForm },
  hours: { title: 'Hours', icon: 'time-outline', Form: HoursForm },
  amenities: { title: 'Amenities', icon: 'cafe-outline', Form: AmenitiesForm },
  contact: { title: 'Phone and website', icon: 'call-outline', Form: ContactForm },
  type: { title: 'Type of rink', icon: 'snow-outline', Form: TypeForm },
  location: { title: 'Map pin', icon: 'location-outline', Form: LocationForm },
} satisfies Record<string, SectionDefinition>;

export type RinkEditSection = keyof typeof RINK_EDIT_SECTIONS;
