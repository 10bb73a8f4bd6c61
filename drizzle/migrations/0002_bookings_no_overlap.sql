ALTER TABLE bookings ADD CONSTRAINT bookings_no_overlap
EXCLUDE USING gist (staff_id WITH =, tstzrange(start_at, occupied_until) WITH &&)
WHERE (status = 'confirmed');
