// The English and German headers of each role, best first, as buildTextKey spells them. Roles are ordered from the
// most specific to the most general, so "Contact phone" is a phone number and "Customer town" a town.

function listKeywords(...lines) {
  return lines.flatMap((line) => line.split(' '));
}

export const CUSTOMER_KEYWORDS = {
  email: listKeywords('email emailaddress mail', 'emailadresse mailadresse'),
  mobile: listKeywords(
    'mobile mobilephone mobilenumber cell cellphone',
    'mobil mobiltelefon mobilnummer mobilfunk handy handynummer',
  ),
  phone: listKeywords('phone phonenumber telephone tel landline', 'telefon telefonnummer telefonnr rufnummer festnetz'),
  town: listKeywords('town city village locality place location', 'ort wohnort stadt ortschaft plzort gemeinde'),
  postcode: listKeywords('postcode postalcode zip zipcode postal', 'plz postleitzahl'),
  street: listKeywords('street streetaddress address address1 addressline1 road', 'strasse str anschrift adresse'),
  houseNumber: listKeywords('housenumber houseno', 'hausnummer hausnr hnr'),
  firstName: listKeywords('firstname givenname forename', 'vorname'),
  contactName: listKeywords(
    'contact contactname contactperson',
    'ansprechpartner ansprechpartnerin ansprechperson kontaktperson kontakt betriebsleiter',
  ),
  name: listKeywords(
    'customername companyname farmname businessname clientname kundenname firmenname betriebsname hofname',
    'customer company farm client organisation organization kunde firma betrieb unternehmen hof',
    'name name1 fullname displayname farmer landwirt auftraggeber',
  ),
  lastName: listKeywords('lastname surname familyname', 'nachname familienname name'),
};

// A shapefile cuts its column names to ten characters.
export const FIELD_KEYWORDS = {
  customer: listKeywords(
    'customer customername client clientname grower owner farmer farm farmname',
    'kunde kundenname betrieb betriebsname landwirt bewirtschafter bewirtscha',
  ),
  name: listKeywords(
    'fieldname schlagname feldname name field schlag feld flaechenname bezeichnung bezeichnun bezeich bez label title',
    'schlagnummer schlagnr fieldid parcel parcelid flik feldblock',
  ),
};
