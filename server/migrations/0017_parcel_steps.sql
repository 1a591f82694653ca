-- A marketplace names a parcel's steps in codes of its own, which the clients cannot translate.
alter table tracking_events add step text;
