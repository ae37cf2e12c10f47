-- Waits for any edit under way, keeps later ones out until the commit, and returns the course's revision.
-- Only in a function does a statement see what was committed while it waited.
CREATE FUNCTION hold_course(course_lock bigint) RETURNS bigint LANGUAGE plpgsql VOLATILE AS $$
BEGIN
	PERFORM pg_advisory_xact_lock_shared(course_lock);
	RETURN (SELECT coalesce(max(revision), 0) FROM content_items);
END $$;
