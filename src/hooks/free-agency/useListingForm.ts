import type { User } from '@fresh-sheet/domain/accounts/user';
import { formatPhoneNumber } from '@fresh-sheet/domain/fields/phoneNumber';
import { NO_AVAILABILITY } from '@fresh-sheet/domain/free-agency/availability';
import {
  type ContactMethods,
  NOTE_ONLY_CONTACT_METHODS,
} from '@fresh-sheet/domain/free-agency/contactMethods';
import {
  type Listing,
  type ListingFormValues,
  listingFormSchema,
} from '@fresh-sheet/domain/free-agency/listing';
import { getListingState } from '@fresh-sheet/domain/free-agency/listingState';
import { DEFAULT_RADIUS_KM } from '@fresh-sheet/domain/free-agency/radius';
import type { Town } from '@fresh-sheet/domain/geo/town';
import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions } from '@react-navigation/native';
import { type Control, type DefaultValues, useForm } from 'react-hook-form';
import { useCloseForm } from '@/hooks/core/useCloseForm';
import { useNow } from '@/hooks/core/useNow';
import { usePushExplanation } from '@/hooks/notifications/usePushExplanation';
import { saveListing } from '@/lib/api/listings';
import { getFormErrorMessage } from '@/lib/getFormErrorMessage';
import { useListingMutation } from './useListingMutation';
import { useOriginTown } from './useOriginTown';

export interface ListingFormData {
  user: User;
  listing: Listing | null;
  contactMethods: ContactMethods | null;
}

interface ListingFormState {
  control: Control<ListingFormValues>;
  submitForm(): void;
  submitCount: number;
  isSaving: boolean;
  errorMessage: string | null;
}

function buildDefaultValues(
  { listing, contactMethods }: ListingFormData,
  originTown: Town | null,
): DefaultValues<ListingFormValues> {
  const { kinds, phone, email } = contactMethods ?? NOTE_ONLY_CONTACT_METHODS;
  const town = listing ? { ...listing.town, lat: listing.lat, lng: listing.lng } : originTown;
  return {
    positions: listing?.positions ?? [],
    skill: listing?.skill,
    availability: listing?.availability ?? NO_AVAILABILITY,
    town: town ?? undefined,
    radiusKm: listing?.radiusKm ?? DEFAULT_RADIUS_KM,
    contactMethods: { kinds, phone: phone && formatPhoneNumber(phone), email },
    isAdult: listing?.isAdult ?? false,
  };
}

export function useListingForm(formData: ListingFormData): ListingFormState {
  const { user, listing } = formData;
  const now = useNow();
  const explainPush = usePushExplanation();
  const originTown = useOriginTown();
  const { control, formState, handleSubmit } = useForm<ListingFormValues>({
    resolver: zodResolver(listingFormSchema),
    defaultValues: buildDefaultValues(formData, originTown),
  });
  const closeForm = useCloseForm(formState.isDirty);
  const { mutate, error, isPending } = useListingMutation(user.id);

  function showListing(): void {
    // Replaces the form when My listing is not already below it.
    closeForm(listing ? 'Listing saved' : "You're on the board", StackActions.popTo('MyListing'));
    explainPush('listing');
  }

  const submitForm = handleSubmit((values) => {
    const isPaused = listing !== null && getListingState(listing, now) === 'paused';
    mutate((firebase) => saveListing(firebase, user, values, !isPaused), {
      onSuccess: showListing,
    });
  });

  const { errors, submitCount } = formState;
  const errorMessage = getFormErrorMessage(errors, error);
  return { control, submitForm, submitCount, isSaving: isPending, errorMessage };
}
