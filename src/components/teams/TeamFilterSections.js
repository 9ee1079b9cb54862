const TeamFilterSections = () => null;

export default TeamFilterSections;
